import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { dark, light } from './palette';
import { textScale } from './textScale';
import { ColorsContext, NarrowContext, ShortContext, WideContext } from './theme';

/** Follows the system's colours, text size and window, with one listener for the whole app. */
export function DisplayProvider({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? dark : light;
  const { width, height } = useWindowDimensions();
  const scale = textScale();
  return (
    <ColorsContext value={colors}>
      <NarrowContext value={width / scale < 270}>
        <ShortContext value={height / scale < 440}>
          <WideContext value={width / scale >= 760}>{children}</WideContext>
        </ShortContext>
      </NarrowContext>
    </ColorsContext>
  );
}
