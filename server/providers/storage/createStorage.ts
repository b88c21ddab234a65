import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Settings } from '../../platform/settings';
import { folderStorage } from './folderStorage';
import type { Storage } from './Storage';

/** A school without a data folder lives in memory, and its files end with it. */
export function createStorage({ dataDir }: Partial<Settings>): Storage {
  if (dataDir) return folderStorage(join(dataDir, 'files'));
  const folder = join(tmpdir(), `okt-files-${randomUUID()}`);
  return { ...folderStorage(folder), close: () => rm(folder, { recursive: true, force: true }) };
}
