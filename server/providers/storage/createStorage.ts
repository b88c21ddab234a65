import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { folderStorage } from './folderStorage';
import { s3Storage } from './s3Storage';
import type { S3Settings } from './settings';
import type { Storage } from './Storage';

/** A school without a data folder lives in memory, and its files end with it. */
function onThisMachine(dataDir: string | undefined, name: string): Storage {
  if (dataDir) return folderStorage(join(dataDir, name));
  const folder = join(tmpdir(), `okt-files-${randomUUID()}`);
  return { ...folderStorage(folder), close: () => rm(folder, { recursive: true, force: true }) };
}

export function createStorage({ dataDir, s3 }: { dataDir?: string; s3?: S3Settings }): Storage {
  return s3 ? s3Storage(s3, onThisMachine(dataDir, 'spool')) : onThisMachine(dataDir, 'files');
}
