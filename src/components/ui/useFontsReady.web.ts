import { fontFiles } from './fontFiles';

// In the browser build a font's import is its address.
for (const [family, address] of Object.entries(fontFiles)) {
  const face = new FontFace(family, `url("${address}")`, { display: 'fallback' });
  document.fonts.add(face);
  // If it fails, the browser's own font stands in.
  face.load().catch(() => {});
}

/** Nothing waits: the page fetches the fonts beside the script, so they are there first. */
export const useFontsReady = (): boolean => true;
