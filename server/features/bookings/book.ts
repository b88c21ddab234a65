import { eq, inArray } from 'drizzle-orm';
import type { Slot } from '../../../src/types/availability';
import type { Booking, BookingRequest } from '../../../src/types/bookings';
import { BOOKING_PAUSED } from '../../../src/types/deletion';
import type { Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/openDatabase';
import { prepareChange, prepareSelect, type Given } from '../../platform/database/prepare';
import { notFound, Refusal } from '../../platform/Refusal';
import { users } from '../accounts/schema';
import { lockChild } from '../children/records';
import { sessionBooked } from '../notifications/sessionEvents';
import { lockTherapist } from '../therapists/profiles';
import { openTime } from './openTime';
import { bookingFor } from './records';
import { bookings } from './schema';

type People = Record<'parentId' | 'therapistId', string>;
type NewBooking = BookingRequest & People & Slot & { createdAt: string };

const idInUse = (): Refusal =>
  new Refusal('conflict', 'A different booking was already made here. Check your sessions first.');

const bookingWithId = prepareSelect((db, { id }: Given<{ id: string }>) =>
  db.select().from(bookings).where(eq(bookings.id, id)),
);

const lockPeople = prepareSelect((db, { parentId, therapistId }: Given<People>) =>
  db
    .select({ id: users.id, requestedAt: users.deletionRequestedAt })
    .from(users)
    .where(inArray(users.id, [parentId, therapistId]))
    .orderBy(users.id)
    .for('share'),
);

const insertBooking = prepareChange((db, given: Given<NewBooking>) => {
  const { id, childId, parentId, therapistId, therapyType, startAt, endAt, createdAt } = given;
  return db
    .insert(bookings)
    .values({ id, childId, parentId, therapistId, therapyType, startAt, endAt, createdAt })
    .onConflictDoNothing({ target: bookings.id });
});

async function isResent(tx: Tx, caller: Caller, request: BookingRequest): Promise<boolean> {
  const [earlier] = await bookingWithId(tx, request);
  if (!earlier) return false;
  const isSame =
    earlier.parentId === caller.id &&
    earlier.childId === request.childId &&
    earlier.therapistId === request.therapistId &&
    earlier.therapyType === request.therapyType &&
    Date.parse(earlier.startAt) === Date.parse(request.startAt);
  if (!isSame) throw idInUse();
  return true;
}

/** Who of these has asked for deletion. A request that comes now waits, then cancels the booking. */
async function lockLeavers(tx: Tx, ids: People): Promise<string[]> {
  const people = await lockPeople(tx, ids);
  return people.filter(({ requestedAt }) => requestedAt).map(({ id }) => id);
}

export async function book(
  tx: Tx,
  caller: Caller,
  request: BookingRequest,
  now: number,
): Promise<Booking> {
  const leavers = await lockLeavers(tx, { parentId: caller.id, therapistId: request.therapistId });
  // This lock comes before the check, so that a resend waits for the original and then finds it.
  const therapist = await lockTherapist(tx, request.therapistId);
  if (await isResent(tx, caller, request)) return bookingFor(tx, caller, request.id);
  if (leavers.includes(caller.id)) throw new Refusal('not_allowed', BOOKING_PAUSED);
  if (leavers.includes(request.therapistId)) throw notFound('therapist');

  await lockChild(tx, caller, request.childId, now);
  const time = await openTime(tx, caller, therapist, request, now);
  const { rowCount } = await insertBooking(tx, {
    ...request,
    ...time,
    parentId: caller.id,
    createdAt: iso(now),
  });
  if (!rowCount) throw idInUse();
  const booking = await bookingFor(tx, caller, request.id);
  await sessionBooked(tx, booking, caller.id, now);
  return booking;
}
