import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader moves to each new screen by itself. */
export const useScreenFocus = (): RefObject<View | null> | undefined => undefined;
