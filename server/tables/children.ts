import { isNotNull } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant } from '../platform/database/columns';
import { revisionColumn } from '../platform/database/revisions';
import { searchIndex } from '../platform/database/search';
import { users } from './accounts';
import { blobs } from './blobs';

export const children = pgTable(
  'children',
  {
    id: uuid().primaryKey().defaultRandom(),
    parentId: belongsTo(() => users.id),
    name: text().notNull(),
    dateOfBirth: date({ mode: 'string' }).notNull(),
    conditions: text().array().notNull().default([]),
    notes: text().notNull().default(''),
    photoId: uuid().references(() => blobs.id),
    revision: revisionColumn(),
    notesRevision: revisionColumn(),
    /** From then on nobody sees the child, who waits for staff to erase them. */
    deletionRequestedAt: instant(),
  },
  (table) => [
    index().on(table.parentId),
    index().on(table.deletionRequestedAt, table.id).where(isNotNull(table.deletionRequestedAt)),
    searchIndex('children_name_search', table.name),
    index().on(table.photoId).where(isNotNull(table.photoId)),
  ],
);

export const goals = pgTable(
  'goals',
  {
    id: uuid().primaryKey().defaultRandom(),
    childId: belongsTo(() => children.id),
    title: text().notNull(),
    active: boolean().notNull().default(true),
    revision: revisionColumn(),
    position: integer().generatedAlwaysAsIdentity(),
  },
  (table) => [index().on(table.childId, table.position)],
);
