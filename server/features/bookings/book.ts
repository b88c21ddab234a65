import { and, eq, gt, ne } from 'drizzle-orm';
import { isOfferedStart, type TimeRange } from '../../../src/rules/slots';
import { MINUTE } from '../../../src/rules/time';
import { MAX_COMING_BOOKINGS, type Booking, type bookingRoutes } from '../../../src/types/bookings';
import type { ParsedInput } from '../../../src/types/route';
import type { Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/openDatabase';
import { invalidField, Refusal } from '../../platform/Refusal';
import { prepareSchedule } from '../availability/schedule';
import { lockChild } from '../children/records';
import { lockTherapist } from '../therapists/profiles';
import { bookingFor } from './records';
import { bookings } from './schema';

type Request = ParsedInput<typeof bookingRoutes.book>['body'];

const overlap = (a: TimeRange, b: TimeRange): boolean => a.start < b.end && b.start < a.end;

const idInUse = (): Refusal =>
  new Refusal('conflict', 'A different booking was already made here. Check your sessions first.');

async function isResent(tx: Tx, caller: Caller, request: Request): Promise<boolean> {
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

async function openTime(tx: Tx, request: Request, now: number): Promise<TimeRange> {
  const schedule = await prepareSchedule(tx)(request.therapistId, now);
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

async function checkChildIsFree(
  tx: Tx,
  childId: string,
  time: TimeRange,
  now: number,
): Promise<void> {
  const coming = await tx
    .select({ startAt: bookings.startAt, endAt: bookings.endAt })
    .from(bookings)
    .where(
      and(
        eq(bookings.childId, childId),
        ne(bookings.status, 'cancelled'),
        gt(bookings.endAt, iso(now)),
      ),
    );
  const ranges = coming.map((row) => ({
    start: Date.parse(row.startAt),
    end: Date.parse(row.endAt),
  }));
  if (ranges.some((other) => overlap(other, time))) {
    throw new Refusal('child_busy', 'Your child has another session then. Choose another time.');
  }
  if (coming.length >= MAX_COMING_BOOKINGS) {
    const message = `A child can have up to ${MAX_COMING_BOOKINGS} sessions booked at a time.`;
    throw new Refusal('not_allowed', message);
  }
}

export async function book(
  tx: Tx,
  caller: Caller,
  request: Request,
  now: number,
): Promise<Booking> {
  // The lock comes first, so that a resend waits for the original and then finds it.
  const therapist = await lockTherapist(tx, request.therapistId);
  if (await isResent(tx, caller, request)) return bookingFor(tx, caller, request.id);

  await lockChild(tx, caller, request.childId, now);
  const time = await openTime(tx, request, now);
  if (!therapist.therapyTypes.includes(request.therapyType)) {
    throw invalidField('therapyType', 'This therapist does not offer that therapy.');
  }
  await checkChildIsFree(tx, request.childId, time, now);

  const [inserted] = await tx
    .insert(bookings)
    .values({
      ...request,
      parentId: caller.id,
      startAt: iso(time.start),
      endAt: iso(time.end),
      createdAt: iso(now),
    })
    .onConflictDoNothing({ target: bookings.id })
    .returning({ id: bookings.id });
  if (!inserted) throw idInUse();
  return bookingFor(tx, caller, inserted.id);
}
