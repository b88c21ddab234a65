import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/**
 * Moves the focus to the heading inside the view that takes the ref, as loading a page would, and
 * hands it back to the control that opened the screen when the screen closes.
 */
export function useScreenFocus(): RefObject<View | null> {
  const view = useRef<View>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    const heading = (view.current as unknown as HTMLElement).querySelector('h1');
    // A field that took the focus as the screen opened keeps it.
    if (heading && [opener, document.body].includes(document.activeElement as HTMLElement)) {
      heading.tabIndex = -1;
      heading.focus({ preventScroll: true });
    }
    return () =>
      void requestAnimationFrame(() => {
        if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
      });
  }, [opener]);

  return view;
}
