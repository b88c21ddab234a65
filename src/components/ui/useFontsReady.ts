import { useFonts } from 'expo-font';
import { fontFiles } from './fontFiles';

/** A phone does not redraw text when its font comes, so it waits. If loading fails, it goes on. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
