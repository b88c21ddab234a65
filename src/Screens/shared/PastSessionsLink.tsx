import History from 'lucide-react-native/icons/history';
import { Button } from '../../components/Button';
import { useNavigator } from './useNavigator';

export function PastSessionsLink() {
  const navigator = useNavigator();
  return (
    <Button
      kind="quiet"
      icon={History}
      label="Past sessions"
      onPress={() => navigator.navigate('PastSessions')}
    />
  );
}
