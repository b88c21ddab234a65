import { Platform, type TextStyle } from 'react-native';
import type { fontFiles } from './fontFiles';

export interface Face {
  fontFamily: keyof typeof fontFiles;
  size: number;
  line: number;
  /** Text that is large already grows less, as the systems' own titles do. */
  mostScale?: number;
}

export const faces = {
  title: { fontFamily: 'AtkinsonBold', size: 28, line: 34, mostScale: 1.5 },
  heading: { fontFamily: 'AtkinsonBold', size: 20, line: 27, mostScale: 1.8 },
  body: { fontFamily: 'Atkinson', size: 17, line: 25 },
  strong: { fontFamily: 'AtkinsonBold', size: 17, line: 25 },
  small: { fontFamily: 'Atkinson', size: 15, line: 21 },
  label: { fontFamily: 'AtkinsonBold', size: 15, line: 21 },
} satisfies Record<string, Face>;

// Phones scale points by the system's text size. Browsers do so only for rem.
function scaled(points: number, mostScale: number | undefined): number {
  if (Platform.OS !== 'web') return points;
  const rem = `${points / 16}rem`;
  return (mostScale ? `min(${rem}, ${points * mostScale}px)` : rem) as unknown as number;
}

export const typeStyle = ({ fontFamily, size, line, mostScale }: Face): TextStyle => ({
  fontFamily,
  fontSize: scaled(size, mostScale),
  lineHeight: scaled(line, mostScale),
});
