import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DisplayProvider } from './DisplayProvider';

export function DeviceProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DisplayProvider>{children}</DisplayProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
