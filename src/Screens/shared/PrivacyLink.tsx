import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../../components/Button';
import { useNavigator } from './useNavigator';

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
