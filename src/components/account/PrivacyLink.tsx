import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { t } from '../../locales/messages';
import { useNavigator } from '../navigation/useNavigator';
import { Button } from '../ui/Button';

export function PrivacyLink() {
  const navigator = useNavigator();
  return (
    <Button
      kind="quiet"
      icon={ShieldCheck}
      label={t('How we look after your data')}
      onPress={() => navigator.navigate('Privacy')}
    />
  );
}
