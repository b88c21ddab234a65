import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keeps bytes under keys that the server makes. A write is durable once it resolves. */
export interface Storage {
  /** A private path on this machine at which to gather the bytes for `key`. */
  spoolPath(key: string): Promise<string>;
  /** Stores the file at the key's `spoolPath`, which is then gone. */
  putSpooled(key: string): Promise<void>;
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null if nothing is stored under `key`. */
  get(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Removes what is stored or spooled under the keys, if anything. */
  remove(keys: string[]): Promise<void>;
  /** Removes what was spooled on this machine and has lain untouched for `age` milliseconds. */
  removeAbandoned(age: number): Promise<void>;
  /** Throws if this machine's disk can take no more uploads. */
  checkDisk(): Promise<void>;
  list(): Promise<string[]>;
  close(): Promise<void>;
}
