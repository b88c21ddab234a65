import { date, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { belongsTo } from '../platform/database/columns';
import { therapistProfiles } from './therapists';

/** Days, not instants, so that they follow the zone of the therapist's weekly hours. */
export const timeOff = pgTable(
  'time_off',
  {
    id: uuid().primaryKey(),
    therapistId: belongsTo(() => therapistProfiles.userId),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
  },
  (table) => [index().on(table.therapistId, table.lastDay)],
);
