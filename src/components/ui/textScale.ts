import { PixelRatio } from 'react-native';

/** How many times its usual size the reader has made text. */
export const textScale = (): number => PixelRatio.getFontScale();
