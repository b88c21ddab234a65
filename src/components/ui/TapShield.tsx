import { useSyncExternalStore } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

/** As long as the slowest double tap that systems count as one. */
const SHIELDED_FOR = 500;
const SIZE = 64;

let spot: { left: number; top: number } | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function moveTo(next: typeof spot): void {
  spot = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Makes a press handler that keeps a second tap off whatever slides under the finger. */
export const shielded =
  (onPress: () => void) =>
  (event?: GestureResponderEvent): void => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses at no place.
    if (pageX && pageY) {
      clearTimeout(timer);
      timer = setTimeout(() => moveTo(undefined), SHIELDED_FOR);
      // eslint-disable-next-line no-restricted-syntax -- a finger's place is physical
      moveTo({ left: pageX - SIZE / 2, top: pageY - SIZE / 2 });
    }
    onPress();
  };

/** Covers the place of the last tap for a moment. It comes last in the app, and in each dialog. */
export function TapShield() {
  const place = useSyncExternalStore(subscribe, () => spot);
  if (!place) return null;
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      style={{ position: 'absolute', width: SIZE, height: SIZE, zIndex: 1, ...place }}
    />
  );
}
