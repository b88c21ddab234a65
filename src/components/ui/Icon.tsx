import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';

interface Props {
  /** Import it from `lucide-react-native/icons/NAME`: the package's index bundles every icon. */
  icon: LucideIcon;
  color?: string;
  size?: number;
}

export function Icon({ icon: Drawing, color, size = 22 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={color ?? colors.muted} size={size} />
    </View>
  );
}
