import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './Footer';
import { KeyboardAwareScroll } from './KeyboardAwareScroll';
import { Stack } from './Stack';
import { column, space } from './theme';

interface Props {
  children: ReactNode;
  footer?: ReactNode;
}

/** A scrolling screen. */
export function Page({ children, footer }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ flex: 1 }}>
      <KeyboardAwareScroll keyboardShouldPersistTaps="handled">
        <Stack gap="xl" style={[column, { padding: space.lg, paddingBottom: space.xl + bottom }]}>
          {children}
        </Stack>
      </KeyboardAwareScroll>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}
