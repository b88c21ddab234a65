import {
  and,
  eq,
  getTableColumns,
  gt,
  lte,
  notInArray,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { statusAt, THERAPIST_ACCESS_AFTER } from '../../../src/rules/sessions';
import type { Booking } from '../../../src/types/bookings';
import { visibleBooking, type Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { found } from '../../platform/Refusal';
import { users } from '../accounts/schema';
import { attendances } from '../calls/schema';
import { children } from '../children/schema';
import { therapistProfiles } from '../therapists/schema';
import { bookings } from './schema';

const parents = alias(users, 'parents');
const therapists = alias(users, 'therapists');

const hasJoined = (userId: Column) => sql<boolean>`exists (
  select from ${attendances}
  where ${attendances.bookingId} = ${bookings.id} and ${attendances.userId} = ${userId}
)`;

/** The name from a left join on a booking's therapist, whose account may have been deleted. */
export const therapistNameOr = (name: Column) => sql<string>`coalesce(${name}, 'Former therapist')`;

const bookingColumns = {
  ...getTableColumns(bookings),
  childName: children.name,
  parentName: parents.displayName,
  therapistName: therapistNameOr(therapists.displayName),
  therapistTimezone: therapistProfiles.timezone,
  parentJoined: hasJoined(bookings.parentId),
  therapistJoined: hasJoined(bookings.therapistId),
};

const isUnsettled = notInArray(bookings.status, ['completed', 'cancelled']);

/** Sessions that have not ended, and are neither completed nor cancelled. */
export const isComing = (now: number): SQL =>
  sql`(${isUnsettled} and ${gt(bookings.endAt, iso(now))})`;

/** Sessions without a note that are recent enough to be given one. */
export const lacksNote = (now: number): SQL => isComing(now - THERAPIST_ACCESS_AFTER);

export const isSessionOf = (userId: string): SQL =>
  sql`(${eq(bookings.parentId, userId)} or ${eq(bookings.therapistId, userId)})`;

export const hasEnded = (now: number): SQL => lte(bookings.endAt, iso(now));

/** `no_show` is never stored: every reply works it out from the clock, so it is never late. */
export const asOf = (booking: Booking, now: number): Booking => ({
  ...booking,
  status: statusAt(booking, now),
});

/** Bookings as the API gives them, with everyone's names. */
export const selectBookings = (db: Db | Tx) =>
  db
    .select(bookingColumns)
    .from(bookings)
    .innerJoin(parents, eq(parents.id, bookings.parentId))
    .leftJoin(therapists, eq(therapists.id, bookings.therapistId))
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
