import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { checkWritable } from '../../platform/disk';
import type { Storage } from './Storage';

const SPOOLED = '.part';
const READ_CHUNK = 256 * 1024;

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** A file for each key, in a folder that only the server's user can open. */
export function folderStorage(folder: string): Storage {
  function pathOf(key: string): string {
    if (!/^[\w-]+$/.test(key)) throw new Error('A storage key must be a plain name.');
    return join(folder, key);
  }

  async function makeFolder(): Promise<void> {
    if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flush(dirname(folder));
  }

  return {
    async spoolPath(key) {
      await makeFolder();
      return pathOf(key) + SPOOLED;
    },

    async putSpooled(key) {
      await flush(pathOf(key) + SPOOLED);
      await rename(pathOf(key) + SPOOLED, pathOf(key));
      await flush(folder);
    },

    async put(key, bytes) {
      await makeFolder();
      await writeFile(pathOf(key), bytes, { mode: 0o600, flush: true });
      await rm(pathOf(key) + SPOOLED, { force: true });
      await flush(folder);
    },

    async get(key, range) {
      const handle = await open(pathOf(key), 'r').catch(unlessMissing);
      return handle?.createReadStream({ ...range, highWaterMark: READ_CHUNK }) ?? null;
    },

    async remove(keys) {
      await makeFolder();
      const paths = keys.map(pathOf).flatMap((path) => [path, path + SPOOLED]);
      await Promise.all(paths.map((path) => rm(path, { force: true })));
      await flush(folder);
    },

    async removeAbandoned(age) {
      const names = (await readdir(folder).catch(unlessMissing)) ?? [];
      for (const name of names.filter((each) => each.endsWith(SPOOLED))) {
        const file = await stat(join(folder, name)).catch(unlessMissing);
        // A file's time is the machine's, whatever clock the server was given.
        if (file && Date.now() - file.mtimeMs > age) await rm(join(folder, name), { force: true });
      }
    },

    async checkDisk() {
      await makeFolder();
      await checkWritable(folder);
    },

    async list() {
      await makeFolder();
      return (await readdir(folder)).filter((name) => !name.endsWith(SPOOLED));
    },

    close: async () => {},
  };
}
