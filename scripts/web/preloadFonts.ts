import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';

/** Names the build's fonts in its page, so that they come beside the script and not after it. */
export async function preloadFonts(build: string): Promise<void> {
  const links = (await readdir(build, { recursive: true }))
    .filter((name) => name.endsWith('.ttf'))
    .map((name) => `/${name.replaceAll(sep, '/')}`)
    .map((address) => `<link rel="preload" as="font" href="${address}" crossorigin />`);
  const page = join(build, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', `${links.join('')}</head>`));
}
