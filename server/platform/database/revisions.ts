import { isDeepStrictEqual } from 'node:util';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { integer } from 'drizzle-orm/pg-core';
import type { Message } from '../../../src/locales/messages';
import { Refusal } from '../Refusal';

/** The column that counts a record's changes. */
export const revisionColumn = () => integer().notNull().default(1);

export const nextRevision = (revision: Column): SQL => sql`${revision} + 1`;

/** Whether `saved` already has every value that `change` gives. */
export const alreadyHas = (saved: object, change: object): boolean =>
  Object.entries(change).every(
    ([name, value]) => value === undefined || isDeepStrictEqual(saved[name as keyof object], value),
  );

interface Save {
  ifStale: Message;
  /** As it stands, read under the record's lock. */
  revision: number;
  baseRevision: number | undefined;
  /** The record is already as the save would leave it, as after a lost reply. */
  unchanged: boolean;
}

/** Whether there is anything to write. It refuses a change that was made to an older copy. */
export function needsSaving({ ifStale, revision, baseRevision, unchanged }: Save): boolean {
  if (unchanged) return false;
  if (baseRevision === undefined || baseRevision === revision) return true;
  throw new Refusal('stale', ifStale);
}
