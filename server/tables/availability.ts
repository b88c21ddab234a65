import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { therapistProfiles } from './therapists';

export const availabilityBlocks = pgTable(
  'availability_blocks',
  {
    id: uuid().notNull().defaultRandom(),
    therapistId: uuid()
      .notNull()
      .references(() => therapistProfiles.userId, { onDelete: 'cascade' }),
    weekday: integer().notNull(),
    startMinute: integer().notNull(),
    endMinute: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'availability_blocks_pk',
      columns: [table.therapistId, table.weekday, table.startMinute],
    }),
  ],
);
