import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Pressable, type ViewStyle } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, MIN_TARGET, pressed, radius, space, useColors, useNarrow } from '../theme';
import { pressOnSpace } from '../pressOnSpace';

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  style?: ViewStyle;
}

export function Chip({ label, role, checked, onPress, icon, accessibilityLabel, style }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const ink = checked ? colors.onAccent : colors.ink;
  const narrow = useNarrow();
  const shownIcon = checked && role === 'checkbox' ? Check : !narrow && icon;

  return (
    <Pressable
      role={role}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={(state) => [
        styles.chip,
        style ?? (narrow && styles.filling),
        checked && styles.checked,
        state.pressed && pressed,
      ]}
      {...pressOnSpace(onPress)}
    >
      {shownIcon && <Icon icon={shownIcon} color={ink} size={18} />}
      <Text color={ink} centered>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  filling: { flexGrow: 1 },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
