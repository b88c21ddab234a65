import History from 'lucide-react-native/icons/history';
import { Button } from '../ui/Button';
import { useNavigator } from '../navigation/useNavigator';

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
