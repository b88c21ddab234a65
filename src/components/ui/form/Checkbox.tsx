import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Pressable } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MIN_TARGET, pressed, space, useColors } from '../theme';
import { pressOnSpace } from '../pressOnSpace';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

const row = {
  minHeight: MIN_TARGET,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
} as const;

export function Checkbox({ label, checked, onChange }: Props) {
  const colors = useColors();
  const toggle = () => onChange(!checked);
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      style={(state) => [row, state.pressed && pressed]}
      {...pressOnSpace(toggle)}
    >
      <Icon
        icon={checked ? SquareCheck : Square}
        color={checked ? colors.accent : colors.edge}
        size={28}
      />
      <Text>{label}</Text>
    </Pressable>
  );
}
