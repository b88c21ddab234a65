import { and, eq, ne } from 'drizzle-orm';
import { isOfferedStart, overlap, timeOfSession, type TimeRange } from '../../../src/rules/slots';
import { MINUTE } from '../../../src/rules/time';
import type { Slot } from '../../../src/types/availability';
import { MAX_COMING_BOOKINGS, type BookingRequest } from '../../../src/types/bookings';
import type { TherapyType } from '../../../src/types/therapists';
import type { Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/openDatabase';
import { prepareSelect, type Given } from '../../platform/database/prepare';
import { invalidField, Refusal } from '../../platform/Refusal';
import { scheduleOf } from '../availability/schedule';
import { endsAfter } from './conditions';
import { bookings } from './schema';

async function offeredTime(tx: Tx, request: BookingRequest, now: number): Promise<TimeRange> {
  const schedule = await scheduleOf(tx, request.therapistId, now, request.id);
  const start = Date.parse(request.startAt);
  const time = { start, end: start + schedule.sessionMinutes * MINUTE };
  if (schedule.busy.some((taken) => overlap(taken, time))) {
    throw new Refusal('slot_taken', 'That time was just taken');
  }
  if (!isOfferedStart(schedule, start)) {
    throw new Refusal('slot_not_offered', 'That time is not on offer. Please choose another.');
  }
  return time;
}

const otherSessionsOfChild = prepareSelect(
  (db, { id, childId, now }: Given<{ id: string; childId: string; now: number }>) =>
    db
      .select({ startAt: bookings.startAt, endAt: bookings.endAt })
      .from(bookings)
      .where(
        and(
          eq(bookings.childId, childId),
          ne(bookings.id, id),
          ne(bookings.status, 'cancelled'),
          endsAfter(bookings, now),
        ),
      ),
);

/**
 * The checks that booking and moving share, under the therapist's and the child's locks. A session
 * with the request's own id stands in nobody's way.
 */
export async function openTime(
  tx: Tx,
  caller: Caller,
  therapist: { therapyTypes: TherapyType[] },
  request: BookingRequest,
  now: number,
): Promise<Slot> {
  const time = await offeredTime(tx, request, now);
  if (!therapist.therapyTypes.includes(request.therapyType)) {
    throw invalidField('therapyType', 'This therapist does not offer that therapy.');
  }

  const others = await otherSessionsOfChild(tx, { ...request, now });
  if (others.some((other) => overlap(timeOfSession(other), time))) {
    const child = caller.role === 'parent' ? 'Your child' : 'This child';
    throw new Refusal('child_busy', `${child} has another session then. Choose another time.`);
  }
  if (others.length >= MAX_COMING_BOOKINGS) {
    const message = `A child can have up to ${MAX_COMING_BOOKINGS} sessions booked at a time.`;
    throw new Refusal('not_allowed', message);
  }
  return { startAt: iso(time.start), endAt: iso(time.end) };
}
