import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant } from '../platform/database/columns';
import { signIns, users } from './accounts';
import { bookings } from './bookings';

/** When each person first joined a session's call. */
export const attendances = pgTable(
  'attendances',
  {
    bookingId: belongsTo(() => bookings.id),
    userId: belongsTo(() => users.id),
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
    bookingId: belongsTo(() => bookings.id),
    signInId: belongsTo(() => signIns.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.signInId), index().on(table.bookingId)],
);
