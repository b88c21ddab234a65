import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { textScale } from './textScale';
import { space } from './theme';

/** Gives a wrapping row even columns: as many as fit, of at least `least` points at usual text. */
export function useEvenCells(least: number | undefined) {
  const [width, setWidth] = useState(0);
  if (!least) return {};
  const columns = Math.max(1, Math.floor((width + space.sm) / (least * textScale() + space.sm)));
  return {
    onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width),
    // Browsers round the measured width, so half a point is kept spare.
    cell: { minWidth: width ? (width - 0.5 + space.sm) / columns - space.sm : least },
  };
}
