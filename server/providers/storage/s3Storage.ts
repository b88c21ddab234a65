import { msg } from '../../../src/locales/messages';
import { Refusal } from '../../platform/Refusal';
import { reportFault } from '../../platform/reportFault';
import type { Bucket } from './Bucket';
import type { S3Settings } from './settings';
import type { Storage } from './Storage';

const REMOVED_AT_ONCE = 10;

/** An object for each key. Uploads are gathered and checked in `spool`, on this machine. */
export function s3Storage(settings: S3Settings, spool: Storage): Storage {
  // The library is large, and most schools never need it.
  const opening = import('./Bucket').then(({ Bucket }) => new Bucket(settings));

  async function ask<Result>(request: (bucket: Bucket) => Promise<Result>): Promise<Result> {
    try {
      return await request(await opening);
    } catch (error) {
      reportFault('a request to the file store', error);
      throw new Refusal(
        'unavailable',
        msg('Files are unavailable just now. Please try again soon.'),
      );
    }
  }

  return {
    spoolPath: spool.spoolPath,
    removeAbandoned: spool.removeAbandoned,
    checkDisk: spool.checkDisk,

    async putSpooled(key) {
      const path = await spool.spoolPath(key);
      await ask((bucket) => bucket.putFile(key, path)).finally(() => spool.remove([key]));
    },

    async put(key, bytes) {
      await ask((bucket) => bucket.put(key, bytes, bytes.length)).finally(() =>
        spool.remove([key]),
      );
    },

    get: (key, range) => ask((bucket) => bucket.get(key, range)),

    // A request for each key, since stores disagree about the checksum of a bulk deletion.
    async remove(keys) {
      await spool.remove(keys);
      for (let start = 0; start < keys.length; start += REMOVED_AT_ONCE) {
        const some = keys.slice(start, start + REMOVED_AT_ONCE);
        await ask((bucket) => Promise.all(some.map((key) => bucket.remove(key))));
      }
    },

    list: () => ask((bucket) => bucket.list()),

    close: spool.close,
  };
}
