import { createContext, type ReactNode } from 'react';
import { useNarrow } from './theme';

export const MostTextScale = createContext<number | undefined>(undefined);

/** WCAG asks for twice the size. Phones offer more, which would leave no room between the bars. */
export const MOST_PINNED_SCALE = 2;

/** The most for pinned text that shares its line, where a narrow one holds no large word. */
export const useCrowdedScale = (): number => (useNarrow() ? 1.2 : MOST_PINNED_SCALE);

/** Limits how far text grows in parts that never scroll away, so that they leave room to read. */
export function Pinned({ children }: { children: ReactNode }) {
  return <MostTextScale value={MOST_PINNED_SCALE}>{children}</MostTextScale>;
}
