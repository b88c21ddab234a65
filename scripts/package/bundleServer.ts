import { build, type Plugin } from 'esbuild';
import { readFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { projectRoot } from '../web/exportApp';

const outfile = join(projectRoot, manifest.bin['online-kids-therapy']);

/** Each module keeps its source's address, so a path such as the migrations' holds when packed. */
const keepModuleUrls: Plugin = {
  name: 'keep-module-urls',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = JSON.stringify(relative(dirname(outfile), path));
      const code = await readFile(path, 'utf8');
      const contents = code.replaceAll(
        'import.meta.url',
        `new URL(${source}, import.meta.url).href`,
      );
      return { contents, loader: 'ts' };
    });
  },
};

/** Makes the package's command: our own code in one file, which imports the dependencies. */
export async function bundleServer(): Promise<void> {
  await build({
    absWorkingDir: projectRoot,
    entryPoints: ['server/main.ts'],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    plugins: [keepModuleUrls],
  });
}
