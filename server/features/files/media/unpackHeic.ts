import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '../../../../src/rules/time';
import { outerBoxes } from './outerBoxes';
import { withFile } from './withFile';

const library = createRequire(import.meta.url).resolve('libheif-js/wasm-bundle');

// Given as text, because a worker on Node 20 does not inherit the loader that reads TypeScript.
// The library's friendlier `display` would hold a second copy of the pixels.
const WORKER_SOURCE = `
  const fs = require('node:fs');
  const { parentPort, workerData: { library, path, bands } } = require('node:worker_threads');
  const heif = require(library);
  const context = heif.heif_context_alloc();
  heif.heif_context_read_from_memory(context, fs.readFileSync(path));
  const [id] = heif.heif_js_context_get_list_of_top_level_image_IDs(context);
  const { channels: [{ width, height, stride, data }] } = heif.heif_js_decode_image2(
    heif.heif_js_context_get_image_handle(context, id),
    heif.heif_colorspace.heif_colorspace_RGB,
    heif.heif_chroma[bands === 4 ? 'heif_chroma_interleaved_RGBA' : 'heif_chroma_interleaved_RGB'],
  );

  const rowLength = width * bands;
  for (let row = 1; row < height; row++) {
    data.copyWithin(row * rowLength, row * stride, row * stride + rowLength);
  }
  const [MAGIC, BITS, UNSIGNED_BYTES, UNCODED, SRGB] = [0x08f2a6b6, 8, 0, 0, 22];
  const header = new Int32Array(16);
  header.set([MAGIC, width, height, bands, BITS, UNSIGNED_BYTES, UNCODED, SRGB]);
  fs.writeFileSync(path, header);
  fs.appendFileSync(path, data.subarray(0, height * rowLength));
  parentPort.postMessage('done');
`;

/**
 * Replaces a HEIC with its upright pixels in libvips's own format, which sharp reads a strip at a
 * time. The decoder blocks its thread and never gives memory back, so each picture gets a worker.
 */
export async function unpackHeic(path: string, hasAlpha: boolean): Promise<void> {
  // The decoder would leave the missing tiles of a cut file blank, and say nothing.
  await withFile(path, 'r', (file) => outerBoxes(file, ['meta', 'mdat']));

  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { library, path, bands: hasAlpha ? 4 : 3 },
    // The decoder prints its complaints, which do not belong in the log.
    stdout: true,
    stderr: true,
  });
  try {
    await once(worker, 'message', { signal: AbortSignal.timeout(MINUTE) });
  } finally {
    await worker.terminate();
  }
}
