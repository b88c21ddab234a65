import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { I18nManager, View } from 'react-native';
import { useColors } from './theme';

interface Props {
  /** Import it from `lucide-react-native/icons/NAME`: the package's index bundles every icon. */
  icon: LucideIcon;
  color?: string;
  size?: number;
}

/** These mean back and forward, so they follow the direction of the language. */
const POINTING = [ArrowLeft, ChevronLeft, ChevronRight];
const mirrored = { transform: [{ scaleX: -1 }] };

export function Icon({ icon: Drawing, color, size = 22 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden style={I18nManager.isRTL && POINTING.includes(Drawing) && mirrored}>
      <Drawing color={color ?? colors.muted} size={size} />
    </View>
  );
}
