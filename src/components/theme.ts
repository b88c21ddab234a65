import { StyleSheet } from 'react-native';

const light = {
  ground: '#FDF3EA',
  surface: '#FFFFFF',
  sunken: '#F3E6DB',
  line: '#EADACD',
  /** The edge of a control, which needs a contrast of 3. */
  edge: '#8E7B82',
  ink: '#2F2129',
  muted: '#6A5760',
  accent: '#7B2D5E',
  onAccent: '#FFFFFF',
  danger: '#A8261B',
  scrim: 'rgba(47, 33, 41, 0.55)',
  tints: {
    plum: { fill: '#F6E1ED', ink: '#7B2D5E' },
    sky: { fill: '#DCECF7', ink: '#1B537A' },
    leaf: { fill: '#DFEFD9', ink: '#2C5C25' },
    lilac: { fill: '#E8E2F8', ink: '#52409A' },
    marigold: { fill: '#FCEBC2', ink: '#6F4A00' },
    coral: { fill: '#FDE0D8', ink: '#9A2F1A' },
    sand: { fill: '#F3E6DB', ink: '#5C4A52' },
  },
};

export type Colors = typeof light;
export type Tint = keyof Colors['tints'];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { field: 10, card: 16 } as const;
export const leaf = { borderRadius: 20, borderBottomLeftRadius: 5 } as const;
export const MIN_TARGET = 48;

/** Keeps content at a readable width on a wide window. */
export const column = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const pressed = { opacity: 0.7 } as const;

export const useColors = (): Colors => light;

/** Makes a hook that gives a component's styles in the current colours. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
