import { isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { BookingStatus, Outcome } from '../../../src/types/bookings';
import type { TherapyType } from '../../../src/types/therapists';
import { instant } from '../../platform/columns';
import { revisionColumn } from '../../platform/revisions';
import { users } from '../accounts/schema';
import { children } from '../children/schema';

/** Spelt out, since only then can a prepared query use the indexes that have this condition. */
export const isUnsettled = (status: Column): SQL =>
  sql`${status} not in ('completed', 'cancelled')`;

/** A hand-written migration adds the constraints that refuse overlapping sessions. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    childId: uuid().references(() => children.id, { onDelete: 'set null' }),
    parentId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null once the therapist's account is deleted: the session stays in the child's record. */
    therapistId: uuid().references(() => users.id, { onDelete: 'set null' }),
    therapyType: text().$type<TherapyType>().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    status: text().$type<BookingStatus>().notNull().default('booked'),
    cancelledBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    outcome: text().$type<Outcome>(),
    minutes: integer(),
    /** Someone typed the minutes, so the call no longer adds to them. */
    minutesCorrected: boolean().notNull().default(false),
    revision: revisionColumn(),
    roomId: uuid().notNull().defaultRandom(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.parentId, table.startAt, table.id),
    index().on(table.therapistId, table.startAt, table.id),
    index().on(table.childId, table.startAt, table.id),
    index('bookings_unsettled').on(table.startAt, table.id).where(isUnsettled(table.status)),
    index('bookings_unsettled_by_therapist')
      .on(table.therapistId, table.startAt, table.id)
      .where(isUnsettled(table.status)),
    index().on(table.cancelledBy).where(isNotNull(table.cancelledBy)),
  ],
);
