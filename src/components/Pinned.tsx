import { createContext, type ReactNode } from 'react';

export const MostTextScale = createContext<number | undefined>(undefined);

/** WCAG asks for twice the size. Phones offer more, which would leave no room between the bars. */
export const MOST_PINNED_SCALE = 2;

/** Limits how far text grows in parts that never scroll away, so that they leave room to read. */
export function Pinned({ children }: { children: ReactNode }) {
  return <MostTextScale value={MOST_PINNED_SCALE}>{children}</MostTextScale>;
}
