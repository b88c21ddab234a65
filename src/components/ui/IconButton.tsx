import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { shielded } from './TapShield';
import { MIN_TARGET, pressed, useColors } from './theme';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** People press it several times on purpose, as with Back. */
  repeats?: boolean;
}

const shape = {
  width: MIN_TARGET,
  height: MIN_TARGET,
  borderRadius: MIN_TARGET / 2,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export function IconButton({ icon, label, onPress, repeats }: Props) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={repeats ? () => onPress() : shielded(onPress)}
      style={(state) => [shape, state.pressed && [pressed, { backgroundColor: colors.sunken }]]}
    >
      <Icon icon={icon} color={colors.accent} size={24} />
    </Pressable>
  );
}
