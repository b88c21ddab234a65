import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { shielded } from './TapShield';
import { MIN_TARGET, pressed, space, useNarrow } from './theme';

interface Props {
  picture?: ReactNode;
  children: ReactNode;
  onPress: () => void;
}

const row = {
  minHeight: MIN_TARGET,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
} as const;

/** A row that opens another screen. */
export function LinkRow({ picture, children, onPress }: Props) {
  const narrow = useNarrow();
  return (
    <Pressable
      role="button"
      onPress={shielded(onPress)}
      style={(state) => [row, state.pressed && pressed]}
    >
      {!narrow && picture}
      <Stack grow style={{ gap: 2 }}>
        {children}
      </Stack>
      <Icon icon={ChevronRight} />
    </Pressable>
  );
}
