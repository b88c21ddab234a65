import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { shielded } from './TapShield';
import { Caption, Text } from './Text';
import { leaf, MIN_TARGET, pressed, space, useColors, useNarrow, type Colors } from './theme';

type Kind = 'primary' | 'secondary' | 'quiet' | 'danger';

interface Props {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: LucideIcon;
  busy?: boolean;
  /** Disables the button, and is shown beneath it. */
  disabledReason?: string;
  /** For screen readers, where the label alone is one of many alike. */
  accessibilityLabel?: string;
}

const looks = (colors: Colors) => ({
  primary: { fill: colors.accent, edge: colors.accent, ink: colors.onAccent },
  secondary: { fill: colors.surface, edge: colors.accent, ink: colors.accent },
  quiet: { fill: 'transparent', edge: 'transparent', ink: colors.accent },
  danger: { fill: colors.surface, edge: colors.danger, ink: colors.danger },
  disabled: { fill: colors.sunken, edge: colors.sunken, ink: colors.muted },
});

const shape = {
  ...leaf,
  minHeight: MIN_TARGET + space.xs,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.sm,
  paddingHorizontal: space.lg,
  paddingVertical: space.sm,
  borderWidth: 2,
} as const;

export function Button({ label, kind = 'primary', icon, busy, disabledReason, ...props }: Props) {
  const look = looks(useColors())[disabledReason ? 'disabled' : kind];
  const narrow = useNarrow();
  return (
    <Stack gap="xs" style={{ flexShrink: 1 }}>
      <Pressable
        role="button"
        aria-label={props.accessibilityLabel}
        aria-busy={busy}
        accessibilityHint={disabledReason}
        disabled={Boolean(disabledReason)}
        onPress={busy ? undefined : shielded(props.onPress)}
        style={(state) => [
          shape,
          { backgroundColor: look.fill, borderColor: look.edge },
          narrow && { paddingHorizontal: space.md },
          state.pressed && pressed,
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={look.ink} />
        ) : (
          icon && !narrow && <Icon icon={icon} color={look.ink} />
        )}
        <Text variant="strong" color={look.ink} centered>
          {label}
        </Text>
      </Pressable>
      {disabledReason ? <Caption centered>{disabledReason}</Caption> : null}
    </Stack>
  );
}
