import { createContext, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves room above an error for its field and the field's label. */
const ROOM_ABOVE = 250;

export interface ShownErrors {
  /** Returns how to take it off again. */
  add(error: View): () => void;
  /** Scrolls to the first. */
  reveal(): void;
}

export const ShownErrorsContext = createContext<ShownErrors | undefined>(undefined);

/** For a page, whose footer can say that answers are marked while they are out of sight. */
export function useShownErrors(): {
  errors: ShownErrors;
  scroll: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
} {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [errors] = useState((): ShownErrors => {
    const views = new Set<View>();
    return {
      add(error) {
        views.add(error);
        return () => void views.delete(error);
      },
      reveal() {
        let highest = Infinity;
        for (const view of views) {
          if (!content.current) return;
          view.measureLayout(content.current, (_, top) => {
            highest = Math.min(highest, top);
            scroll.current?.scrollTo({ y: Math.max(0, highest - ROOM_ABOVE), animated: false });
          });
        }
      },
    };
  });
  return { errors, scroll, content };
}
