import { findBody } from './boxes';
import { damaged } from './damaged';
import type { Span } from './wipe';

const MAX_CHUNKS = 200_000;

/** Where a track's samples lie in the file. A table that is cut short throws a RangeError. */
export function trackChunks(track: Buffer): Span[] {
  const tables = findBody(track, 'mdia', 'minf', 'stbl');
  if (!tables) throw damaged();
  const [narrow, wide, runs, sizes] = ['stco', 'co64', 'stsc', 'stsz'].map((type) =>
    findBody(tables, type),
  );
  const chunkCount = (narrow ?? wide)?.readUInt32BE(4);
  if (!runs || !sizes || chunkCount === undefined || chunkCount > MAX_CHUNKS) throw damaged();

  const runCount = runs.readUInt32BE(4);
  const fixedSize = sizes.readUInt32BE(4);
  const chunks: Span[] = [];
  let [run, sample, samplesPerChunk] = [0, 0, 0];
  for (let index = 0; index < chunkCount; index++) {
    // A run says how many samples each chunk holds, from its first chunk on, counting from 1.
    while (run < runCount && runs.readUInt32BE(8 + run * 12) <= index + 1) {
      samplesPerChunk = runs.readUInt32BE(12 + run++ * 12);
    }
    let length = fixedSize * samplesPerChunk;
    for (let left = fixedSize ? 0 : samplesPerChunk; left > 0; left--) {
      length += sizes.readUInt32BE(12 + sample++ * 4);
    }
    const position = narrow?.readUInt32BE(8 + index * 4) ?? wide?.readBigUInt64BE(8 + index * 8);
    chunks.push({ position: Number(position), length });
  }
  return chunks;
}
