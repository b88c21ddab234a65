import type { ComponentProps, RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { MIN_TARGET } from './theme';

export function KeyboardAwareScroll({
  ref,
  ...props
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }) {
  return (
    <KeyboardAwareScrollView
      ref={ref as ComponentProps<typeof KeyboardAwareScrollView>['ref']}
      bottomOffset={MIN_TARGET}
      {...props}
    />
  );
}
