import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { useColors, type Tint } from './theme';

interface Props {
  icon: LucideIcon;
  tint: Tint;
  size?: number;
  /** Drawn over the icon, such as a photo. */
  children?: ReactNode;
}

/** A tinted picture, like a card on a child's visual timetable. */
export function Tile({ icon, tint, size = 56, children }: Props) {
  const { fill, ink } = useColors().tints[tint];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.36,
        borderBottomStartRadius: size * 0.09,
        overflow: 'hidden',
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={ink} size={size / 2} />
      {children}
    </View>
  );
}
