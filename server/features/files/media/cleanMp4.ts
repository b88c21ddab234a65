import type { FileHandle } from 'node:fs/promises';
import { MEGABYTE } from '../../../../src/rules/files';
import { blankExtras, cleanMovie } from './cleanMovie';
import { damaged } from './damaged';
import { outerBoxes } from './outerBoxes';
import { readAt } from './readAt';
import { MAX_WIPES, wipe, type Span } from './wipe';

/** An hour of video has an index of about 2 MB. */
const MAX_INDEX = 8 * MEGABYTE;

const INDEXES = ['moov', 'moof'];
const NEEDED = [...INDEXES, 'ftyp', 'styp', 'mdat', 'sidx', 'ssix', 'mfra'];

export async function cleanMp4(file: FileHandle, size: number): Promise<void> {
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
