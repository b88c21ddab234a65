import fs from 'node:fs';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const MEGABYTE = 1024 * 1024;

/** With less than this, the embedded database cannot begin another file of its log. */
const LEAST_ROOM = 16 * MEGABYTE;

/** The ending keeps it out of a storage folder's list. */
const PROBE = 'probe.part';

/** The bytes that an ordinary user may still write to the disk that holds `folder`. */
export async function freeSpace(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Throws unless more can be stored in `folder`. */
export async function checkWritable(folder: string): Promise<void> {
  if ((await freeSpace(folder)) < LEAST_ROOM) {
    throw Object.assign(new Error('The disk is full.'), { code: 'ENOSPC' });
  }
  // Free space says nothing of a quota, or of a disk that has become read-only.
  const probe = join(folder, PROBE);
  await writeFile(probe, Buffer.alloc(4096), { mode: 0o600 });
  await rm(probe, { force: true });
}

/** Flushes a file, or a folder's list of names, to the disk. */
export function flushPath(path: string): void {
  const descriptor = fs.openSync(path, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
