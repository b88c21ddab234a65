import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../ui/Button';
import { useNavigator } from '../navigation/useNavigator';

export function PrivacyLink() {
  const navigator = useNavigator();
  return (
    <Button
      kind="quiet"
      icon={ShieldCheck}
      label="How we look after your data"
      onPress={() => navigator.navigate('Privacy')}
    />
  );
}
