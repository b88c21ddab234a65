import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { FileKind } from '../../src/types/files';
import { instant } from '../platform/database/columns';
import { revisionColumn } from '../platform/database/revisions';
import { users } from './accounts';
import { children } from './children';
import { blobs } from './blobs';

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: 'cascade' }),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blobId: uuid('object_id')
      .notNull()
      .references(() => blobs.id),
    kind: text().$type<FileKind>().notNull(),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedAt: instant().notNull(),
    revision: revisionColumn(),
  },
  (table) => [
    index().on(table.childId, table.uploadedAt, table.id),
    index().on(table.ownerId),
    index().on(table.blobId),
  ],
);

export const fileShares = pgTable(
  'file_shares',
  {
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    therapistId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ name: 'file_shares_pk', columns: [table.fileId, table.therapistId] }),
    index().on(table.therapistId),
  ],
);

/** An upload that was cancelled may still be on its way. It is turned away when it arrives. */
export const cancelledUploads = pgTable(
  'cancelled_uploads',
  {
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: 'cascade' }),
    fileId: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.childId, table.fileId] })],
);
