import { open, type FileHandle } from 'node:fs/promises';
import { asDamaged } from './damaged';

/** Opens an upload for `parse`. What that throws, as by reading past an end, means it is damaged. */
export async function withFile<Result>(
  path: string,
  flags: 'r' | 'r+',
  parse: (file: FileHandle, size: number) => Promise<Result>,
): Promise<Result> {
  const file = await open(path, flags);
  try {
    return await parse(file, (await file.stat()).size).catch(asDamaged);
  } finally {
    await file.close();
  }
}
