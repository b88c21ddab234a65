import type { FileHandle } from 'node:fs/promises';

export const MAX_WIPES = 200_000;

const ZEROS = Buffer.alloc(64 * 1024);

export interface Span {
  position: number;
  length: number;
}

export async function wipe(file: FileHandle, { position, length }: Span): Promise<void> {
  for (let done = 0; done < length; done += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, length - done), position + done);
  }
}
