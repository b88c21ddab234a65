import { and, eq, getTableColumns, sql, type Column } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { statusAt } from '../../../src/rules/sessions';
import type { Booking } from '../../../src/types/bookings';
import { prepareForViewer, visibleBooking, type Caller, type Viewer } from '../../platform/access';
import type { Db, Tx } from '../../platform/database/openDatabase';
import type { Given } from '../../platform/database/prepare';
import { found } from '../../platform/Refusal';
import type { Searched } from '../../platform/search';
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

/** What a search of `selectBookings` looks in. */
export const namesInBooking: Searched[] = [
  [children.name, bookings.childId],
  [parents.displayName, bookings.parentId],
  [therapists.displayName, bookings.therapistId],
];

/** Those of `ids` that the caller may see, by the child's name. */
export const bookingsAmong = prepareForViewer((db, viewer, { ids }: Given<{ ids: string[] }>) =>
  selectBookings(db)
    .where(and(sql`${bookings.id} = any(${ids})`, visibleBooking(viewer)))
    .orderBy(sql`lower(${children.name})`, children.id),
);

const selectOwn = (db: Db, viewer: Viewer, { id }: Given<{ id: string }>) =>
  selectBookings(db).where(and(eq(bookings.id, id), visibleBooking(viewer)));

const readOwn = prepareForViewer(selectOwn);
const lockOwn = prepareForViewer((db, viewer, given: Given<{ id: string }>) =>
  selectOwn(db, viewer, given).for('no key update', { of: bookings }),
);

export async function bookingFor(db: Db | Tx, caller: Caller, id: string): Promise<Booking> {
  return found(await readOwn(db, caller, { id }), 'session');
}

/** Holds the booking until the transaction ends, so that its status can be judged and changed. */
export async function lockBooking(tx: Tx, caller: Caller, id: string): Promise<Booking> {
  return found(await lockOwn(tx, caller, { id }), 'session');
}
