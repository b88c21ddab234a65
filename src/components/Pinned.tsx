import { createContext, type ReactNode } from 'react';

export const MostTextScale = createContext<number | undefined>(undefined);

/** Limits how far text grows in parts that never scroll away, so that they leave room to read. */
export function Pinned({ most = 1.2, children }: { most?: number; children: ReactNode }) {
  return <MostTextScale value={most}>{children}</MostTextScale>;
}
