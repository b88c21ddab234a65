import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { t } from '../../locales/messages';
import { Notice } from '../ui/Notice';

export function AdviceBanner() {
  return (
    <Notice
      icon={Stethoscope}
      message={t(
        "This is not a diagnosis. For any health concern, get medical advice from your child's doctor without delay.",
      )}
    />
  );
}
