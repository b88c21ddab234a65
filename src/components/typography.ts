import { Platform, type TextStyle } from 'react-native';
import type { fontFiles } from './fontFiles';

// Phones scale points by the system's text size. Browsers do so only for rem.
const scaled = (points: number): number =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

const face = (fontFamily: keyof typeof fontFiles, size: number, line: number): TextStyle => ({
  fontFamily,
  fontSize: scaled(size),
  lineHeight: scaled(line),
});

export const typography = {
  title: face('AtkinsonBold', 28, 34),
  heading: face('AtkinsonBold', 20, 27),
  body: face('Atkinson', 17, 25),
  strong: face('AtkinsonBold', 17, 25),
  small: face('Atkinson', 15, 21),
  label: face('AtkinsonBold', 15, 21),
};
