import { eq } from 'drizzle-orm';
import type { Booking, BookingRequest } from '../../../src/types/bookings';
import type { Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/openDatabase';
import { Refusal } from '../../platform/Refusal';
import { lockChild } from '../children/records';
import { sessionBooked } from '../notifications/sessionEvents';
import { lockTherapist } from '../therapists/profiles';
import { openTime } from './openTime';
import { bookingFor } from './records';
import { bookings } from './schema';

const idInUse = (): Refusal =>
  new Refusal('conflict', 'A different booking was already made here. Check your sessions first.');

async function isResent(tx: Tx, caller: Caller, request: BookingRequest): Promise<boolean> {
  const [earlier] = await tx.select().from(bookings).where(eq(bookings.id, request.id));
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

export async function book(
  tx: Tx,
  caller: Caller,
  request: BookingRequest,
  now: number,
): Promise<Booking> {
  // The lock comes first, so that a resend waits for the original and then finds it.
  const therapist = await lockTherapist(tx, request.therapistId);
  if (await isResent(tx, caller, request)) return bookingFor(tx, caller, request.id);

  await lockChild(tx, caller, request.childId, now);
  const time = await openTime(tx, caller, therapist, request, now);
  const [inserted] = await tx
    .insert(bookings)
    .values({ ...request, ...time, parentId: caller.id, createdAt: iso(now) })
    .onConflictDoNothing({ target: bookings.id })
    .returning({ id: bookings.id });
  if (!inserted) throw idInUse();
  const booking = await bookingFor(tx, caller, inserted.id);
  await sessionBooked(tx, booking, caller.id, now);
  return booking;
}
