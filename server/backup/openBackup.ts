import type { Readable } from 'node:stream';
import { buffer, json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { latestVersion } from '../platform/database/migrate';
import { OperatorError } from '../platform/OperatorError';
import { openArchive } from './archive';
import { fileMember, FORMAT, manifest, MANIFEST_NAME, versions, type Manifest } from './manifest';
import type { Batch } from './rows';

export interface Backup {
  manifest: Manifest;
  batches(): AsyncIterable<Batch>;
  readFile(key: string): Readable;
}

/** Refuses an archive that is damaged, or that a later release wrote. */
export async function openBackup(file: string): Promise<Backup> {
  const contents = await openArchive(file);
  function read(name: string): Readable {
    const open = contents.get(name);
    if (!open) throw new OperatorError(`${file} is not a whole backup: it lacks ${name}.`);
    return open();
  }

  const written = await json(read(MANIFEST_NAME));
  const { format, schemaVersion } = versions.parse(written);
  if (format > FORMAT || schemaVersion > latestVersion()) {
    throw new OperatorError(`A later release wrote ${file}. Restore it with that release.`);
  }
  const parsed = manifest.parse(written);
  return {
    manifest: parsed,
    async *batches() {
      for (const { table, name } of parsed.batches) {
        yield { table, json: String(await promisify(gunzip)(await buffer(read(name)))) };
      }
    },
    readFile: (key) => read(fileMember(key)),
  };
}
