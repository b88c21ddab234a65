import type { FileHandle } from 'node:fs/promises';
import type { Span } from './wipe';
import { withFile } from './withFile';

/** Fewer bytes where the file ends first. */
export async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

export const readStart = (path: string, length: number): Promise<Buffer> =>
  withFile(path, 'r', (file) => readAt(file, 0, length));

export type Read = (span: Span) => Promise<Buffer>;

const READ_AHEAD = 64 * 1024;

/** Makes many small reads cheap, as long as none starts before the last. */
export function readAhead(file: FileHandle): Read {
  let held: Buffer = Buffer.of();
  let heldFrom = 0;
  return async ({ position, length }) => {
    if (position + length > heldFrom + held.length) {
      held = await readAt(file, position, Math.max(length, READ_AHEAD));
      heldFrom = position;
    }
    return held.subarray(position - heldFrom, position - heldFrom + length);
  };
}
