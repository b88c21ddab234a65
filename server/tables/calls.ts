import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { signIns, users } from './accounts';
import { bookings } from './bookings';

/** When each person first joined a session's call. */
export const attendances = pgTable(
  'attendances',
  {
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    joinedAt: instant().notNull(),
    /** Kept a little ahead while they are in the call, so that it lapses if their process dies. */
    presentUntil: instant(),
    /** For how long they have been in the call with the other side. */
    secondsTogether: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.userId] }), index().on(table.userId)],
);

/** A secret that opens one call and nothing else. It ends with the sign-in that asked for it. */
export const callPasses = pgTable(
  'call_passes',
  {
    secretHash: text().primaryKey(),
    kind: text().$type<'token' | 'ticket'>().notNull(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.signInId), index().on(table.bookingId)],
);
