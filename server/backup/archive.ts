import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { extract, pack } from 'tar-stream';
import { OperatorError } from '../platform/OperatorError';

// An archive is a plain tar file, then one more block with the SHA-256 of every byte before it.
// `tar` stops before that block. Names are short, so each entry has a header of one block.

const BLOCK = 512;
const CHUNK = 1024 * 1024;

/** A file on this machine, and its name in the archive. */
export interface Member {
  name: string;
  path: string;
}

/** Each member's name, and a way to read it. */
export type Contents = Map<string, () => Readable>;

const sealOf = (hash: Hash): Buffer => Buffer.from(`sha256 ${hash.digest('hex')}\n`.padEnd(BLOCK));

const readRange = (path: string, start: number, size: number): Readable =>
  size === 0
    ? Readable.from([])
    : createReadStream(path, { start, end: start + size - 1, highWaterMark: CHUNK });

async function* hashing(source: AsyncIterable<Buffer>, hash: Hash): AsyncGenerator<Buffer> {
  for await (const chunk of source) {
    hash.update(chunk);
    yield chunk;
  }
}

/** Each member is read to its end before the next is asked for. */
export async function writeArchive(path: string, members: AsyncIterable<Member>): Promise<void> {
  const tar = pack();
  async function fill(): Promise<void> {
    for await (const member of members) {
      const { size } = await stat(member.path);
      const entry = tar.entry({ name: member.name, size, mode: 0o600 });
      await pipeline(readRange(member.path, 0, size), entry as unknown as NodeJS.WritableStream);
    }
    tar.finalize();
  }
  async function* sealed(): AsyncGenerator<Buffer> {
    const hash = createHash('sha256');
    yield* hashing(tar as AsyncIterable<Buffer>, hash);
    yield sealOf(hash);
  }

  const writing = pipeline(sealed, createWriteStream(path, { mode: 0o600, flush: true }));
  const filling = fill().catch((error: Error) => tar.destroy(error));
  await writing.finally(() => {
    tar.destroy();
    return filling;
  });
}

/** Reads the whole file, and refuses it unless every byte is as it was written. */
export async function openArchive(path: string): Promise<Contents> {
  const damaged = new OperatorError(`${path} is damaged, cut off or not a backup.`);
  const length = (await stat(path)).size - BLOCK;
  if (length <= 0) throw damaged;

  const contents: Contents = new Map();
  const hash = createHash('sha256');
  const tar = extract().on('entry', ({ name, size }, entry, next) => {
    contents.set(name, () => readRange(path, entry.offset + BLOCK, size));
    // The pipeline reports the same error.
    entry.on('error', () => {});
    entry.on('end', () => next()).resume();
  });
  await pipeline(
    hashing(readRange(path, 0, length), hash),
    tar as unknown as NodeJS.WritableStream,
  ).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? error : damaged;
  });
  if (!sealOf(hash).equals(await buffer(readRange(path, length, BLOCK)))) throw damaged;
  return contents;
}
