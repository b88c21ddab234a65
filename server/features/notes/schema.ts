import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';
import { bookings } from '../bookings/schema';
import { goals } from '../children/schema';

export const sessionNotes = pgTable('session_notes', {
  id: uuid().primaryKey().defaultRandom(),
  bookingId: uuid()
    .notNull()
    .unique('session_notes_booking_id_unique')
    .references(() => bookings.id, { onDelete: 'cascade' }),
  summary: text().notNull(),
  homeActivities: text().notNull(),
  createdAt: instant().notNull(),
  editedAt: instant(),
});

export const goalScores = pgTable(
  'goal_scores',
  {
    id: uuid().primaryKey().defaultRandom(),
    noteId: uuid()
      .notNull()
      .references(() => sessionNotes.id, { onDelete: 'cascade' }),
    goalId: uuid()
      .notNull()
      .references(() => goals.id, { onDelete: 'cascade' }),
    score: integer().notNull(),
  },
  (table) => [
    unique('goal_scores_note_id_goal_id_unique').on(table.noteId, table.goalId),
    index().on(table.goalId),
  ],
);
