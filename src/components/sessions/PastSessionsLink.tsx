import History from 'lucide-react-native/icons/history';
import { t } from '../../locales/messages';
import { useNavigator } from '../navigation/useNavigator';
import { Button } from '../ui/Button';

export function PastSessionsLink() {
  const navigator = useNavigator();
  return (
    <Button
      kind="quiet"
      icon={History}
      label={t('Past sessions')}
      onPress={() => navigator.navigate('PastSessions')}
    />
  );
}
