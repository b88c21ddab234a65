import { open, type FileHandle } from 'node:fs/promises';
import { MEGABYTE } from '../../../../src/rules/files';
import { blankExtras, cleanMovie } from './cleanMovie';
import { asDamaged, damaged } from './damaged';
import { outerBoxes } from './outerBoxes';
import { readAt } from './readAt';
import type { Span } from './trackChunks';

/** An hour of video has an index of about 2 MB. */
const MAX_INDEX = 8 * MEGABYTE;
const MAX_WIPES = 200_000;

const INDEXES = ['moov', 'moof'];
const NEEDED = [...INDEXES, 'ftyp', 'styp', 'mdat', 'sidx', 'ssix', 'mfra'];

const ZEROS = Buffer.alloc(64 * 1024);

async function wipe(file: FileHandle, { position, length }: Span): Promise<void> {
  for (let done = 0; done < length; done += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, length - done), position + done);
  }
}

async function clean(file: FileHandle): Promise<void> {
  const { size } = await file.stat();
  const boxes = await outerBoxes(file, NEEDED);
  const countOf = (wanted: string): number => boxes.filter(({ type }) => type === wanted).length;
  if (countOf('moov') !== 1 || countOf('mdat') === 0) throw damaged();

  let unwanted: Span[] = [];
  for (const { type, position, headerSize, size: boxSize } of boxes) {
    const content = { position: position + headerSize, length: boxSize - headerSize };
    if (INDEXES.includes(type)) {
      if (content.length > MAX_INDEX) throw damaged();
      const body = await readAt(file, content.position, content.length);
      if (type === 'moov') unwanted = cleanMovie(body, size);
      else blankExtras({ type, body });
      await file.write(body, 0, body.length, content.position);
    } else if (!NEEDED.includes(type)) {
      await file.write('free', position + 4, 'latin1');
      await wipe(file, content);
    }
  }

  const end = boxes.reduce((sum, box) => sum + box.size, 0);
  await wipe(file, { position: end, length: size - end });

  const total = unwanted.reduce((sum, { length }) => sum + length, 0);
  if (total > size || unwanted.length > MAX_WIPES) throw damaged();
  for (const span of unwanted) await wipe(file, span);
}

/**
 * Overwrites, in place, all that is not picture or sound. Nothing moves and nothing is encoded
 * again, so codecs, rotation, HDR and edit lists stay exactly as the phone wrote them.
 */
export async function removeVideoLocation(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await clean(file)
    .catch(asDamaged)
    .finally(() => file.close());
}
