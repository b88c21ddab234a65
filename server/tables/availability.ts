import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { belongsTo } from '../platform/database/columns';
import { therapistProfiles } from './therapists';

export const availabilityBlocks = pgTable(
  'availability_blocks',
  {
    id: uuid().notNull().defaultRandom(),
    therapistId: belongsTo(() => therapistProfiles.userId),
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
