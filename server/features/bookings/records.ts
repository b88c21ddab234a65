import { and, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Booking } from '../../../src/types/bookings';
import { visibleBooking, type Caller } from '../../platform/access';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { found } from '../../platform/Refusal';
import { users } from '../accounts/schema';
import { children } from '../children/schema';
import { therapistProfiles } from '../therapists/schema';
import { bookings } from './schema';

const parents = alias(users, 'parents');
const therapists = alias(users, 'therapists');

const bookingColumns = {
  ...getTableColumns(bookings),
  childName: children.name,
  parentName: parents.displayName,
  therapistName: therapists.displayName,
  therapistTimezone: therapistProfiles.timezone,
};

/** Bookings as the API gives them, with everyone's names. */
export const selectBookings = (db: Db | Tx) =>
  db
    .select(bookingColumns)
    .from(bookings)
    .innerJoin(parents, eq(parents.id, bookings.parentId))
    .innerJoin(therapists, eq(therapists.id, bookings.therapistId))
    .leftJoin(therapistProfiles, eq(therapistProfiles.userId, bookings.therapistId))
    .leftJoin(children, eq(children.id, bookings.childId));

const selectOwn = (db: Db | Tx, caller: Caller, id: string) =>
  selectBookings(db).where(and(eq(bookings.id, id), visibleBooking(caller)));

export async function bookingFor(db: Db | Tx, caller: Caller, id: string): Promise<Booking> {
  return found(await selectOwn(db, caller, id), 'session');
}

/** Holds the booking until the transaction ends, so that its status can be judged and changed. */
export async function lockBooking(tx: Tx, caller: Caller, id: string): Promise<Booking> {
  return found(await selectOwn(tx, caller, id).for('no key update', { of: bookings }), 'session');
}
