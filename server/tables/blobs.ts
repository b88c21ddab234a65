import { isNotNull } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/**
 * The bytes of one file or photo in storage. A row is written before any of an upload's bytes, and
 * deleted only after the last of them.
 */
export const blobs = pgTable(
  'stored_objects',
  {
    id: uuid().primaryKey(),
    /** Set while the upload runs. Once it is null, nothing new can come to refer to the blob. */
    heldUntil: instant(),
  },
  (table) => [index().on(table.heldUntil).where(isNotNull(table.heldUntil))],
);
