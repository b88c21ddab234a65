import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../../server/platform/OperatorError';

export const projectRoot = fileURLToPath(new URL('../..', import.meta.url));

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

// Metro caches in the temporary folder, and its cache keeps the EXPO_PUBLIC_ values that it
// inlined. A folder of our own keeps a phone build's server address out of the browser app.
const metroTemp = join(projectRoot, 'node_modules/.cache/online-kids-therapy/metro');

export const exportApp = (outputDir: string, options: string[], env = {}): Promise<void> =>
  runExpo(['export', '--output-dir', outputDir, ...options], env);

/** Runs an Expo command offline, with no EXPO_PUBLIC_ setting. It prints only if it fails. */
export async function runExpo(command: string[], env = {}): Promise<void> {
  await mkdir(metroTemp, { recursive: true });
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('EXPO_PUBLIC_'),
  );
  const expo = spawn(process.execPath, [expoCli, ...command], {
    cwd: projectRoot,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...Object.fromEntries(inherited),
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      TMPDIR: metroTemp,
      ...env,
    },
  });
  let output = '';
  for (const stream of [expo.stdout, expo.stderr]) stream.on('data', (text) => (output += text));
  const [status] = await once(expo, 'close');
  if (status !== 0) throw new OperatorError(`${output}\nThe app could not be built.`);
}
