import { open, type FileHandle } from 'node:fs/promises';
import { MEGABYTE } from '../../../../src/rules/files';
import { LONGEST_HEADER, MAX_BOXES, readHeader } from './boxes';
import { blankExtras, cleanMovie } from './cleanMovie';
import { asDamaged, damaged } from './damaged';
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
  const seen: string[] = [];
  let unwanted: Span[] = [];

  for (let position = 0; position < size; ) {
    const start = await readAt(file, position, LONGEST_HEADER);
    const header = readHeader(start, size - position);
    if (!header) {
      if (NEEDED.includes(start.toString('latin1', 4, 8))) throw damaged();
      // Some phones add notes of their own after the last box.
      await wipe(file, { position, length: size - position });
      break;
    }
    const { type, headerSize } = header;
    if (seen.length === MAX_BOXES || (type === 'moov' && seen.includes(type))) throw damaged();
    seen.push(type);

    const content = { position: position + headerSize, length: header.size - headerSize };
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
    position += header.size;
  }

  if (!seen.includes('moov') || !seen.includes('mdat')) throw damaged();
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
