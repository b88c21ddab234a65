import { boolean, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** One row, which remembers readings of the clock between rounds and restarts. */
export const clockReadings = pgTable('clock_readings', {
  id: boolean().primaryKey().default(true),
  trusted: instant().notNull(),
  /** A later reading, which has not stood for long enough yet. */
  doubted: instant().notNull(),
});
