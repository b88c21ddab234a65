import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, type Space } from './theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: Space;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...rest }: Props) {
  return <View style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Stack
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
