import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';

export const fontFiles = {
  Atkinson: AtkinsonHyperlegibleNext_400Regular,
  AtkinsonBold: AtkinsonHyperlegibleNext_700Bold,
};
