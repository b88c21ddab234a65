import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '../../../../src/rules/time';
import { outerBoxes } from './outerBoxes';

export interface Pixels {
  width: number;
  height: number;
  /** RGBA, already upright. */
  data: Uint8ClampedArray;
}

const library = createRequire(import.meta.url).resolve('heic-decode');

// Given as text, because a worker on Node 20 does not inherit the loader that reads TypeScript.
const WORKER_SOURCE = `
  const { parentPort, workerData: { library, path, maxPixels } } = require('node:worker_threads');
  require(library).all({ buffer: require('node:fs').readFileSync(path) }).then(async ([image]) => {
    const pixels = image.width * image.height > maxPixels ? null : await image.decode();
    parentPort.postMessage(pixels, pixels ? [pixels.data.buffer] : []);
  });
`;

/**
 * Null for a picture of more than `maxPixels`. The decoder blocks its thread and never gives
 * memory back, so each picture gets a worker of its own.
 */
export async function decodeHeic(path: string, maxPixels: number): Promise<Pixels | null> {
  // The decoder would leave the missing tiles of a cut file blank, and say nothing.
  const file = await open(path);
  await outerBoxes(file, ['meta', 'mdat']).finally(() => file.close());

  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { library, path, maxPixels },
    // The decoder prints its complaints, which do not belong in the log.
    stdout: true,
    stderr: true,
  });
  try {
    const [pixels] = await once(worker, 'message', { signal: AbortSignal.timeout(MINUTE) });
    return pixels as Pixels | null;
  } finally {
    await worker.terminate();
  }
}
