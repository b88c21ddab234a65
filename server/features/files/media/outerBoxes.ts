import type { FileHandle } from 'node:fs/promises';
import { LONGEST_HEADER, MAX_BOXES, readHeader, type BoxHeader } from './boxes';
import { damaged } from './damaged';
import { readAt } from './readAt';

/**
 * The outermost boxes of a video or a HEIC. Some phones add notes after the last box, so bytes that
 * make no box end the list, unless they start one of the `needed` types: then the file was cut.
 */
export async function outerBoxes(
  file: FileHandle,
  needed: string[],
): Promise<(BoxHeader & { position: number })[]> {
  const { size } = await file.stat();
  const boxes = [];
  for (let position = 0; position < size;) {
    const start = await readAt(file, position, LONGEST_HEADER);
    const header = readHeader(start, size - position);
    if (!header && !needed.includes(start.toString('latin1', 4, 8))) break;
    if (!header || boxes.length === MAX_BOXES) throw damaged();
    boxes.push({ ...header, position });
    position += header.size;
  }
  return boxes;
}
