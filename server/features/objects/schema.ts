import { isNotNull } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';

/** A row is written before any of an upload's bytes, and deleted only after the last of them. */
export const storedObjects = pgTable(
  'stored_objects',
  {
    id: uuid().primaryKey(),
    /** Set while the upload runs. Once it is null, nothing new can come to refer to the object. */
    heldUntil: instant(),
  },
  (table) => [index().on(table.heldUntil).where(isNotNull(table.heldUntil))],
);
