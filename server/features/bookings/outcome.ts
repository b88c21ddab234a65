import { and, eq, max, ne } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { bookedMinutes, canRecordOutcome, outcomeFits } from '../../../src/rules/sessions';
import type { Booking, BookingStatus, Outcome, OutcomeInput } from '../../../src/types/bookings';
import type { Caller } from '../../access/Caller';
import type { Db, Tx } from '../../platform/database/Db';
import { alreadyHas, needsSaving, nextRevision } from '../../platform/database/revisions';
import { enforce, invalidField } from '../../platform/Refusal';
import { bookings } from '../../tables/bookings';
import { attendances } from '../../tables/calls';
import { changeBooking, lockBooking } from './records';

async function minutesConnected(db: Db | Tx, bookingId: string): Promise<number> {
  const [call] = await db
    .select({ seconds: max(attendances.secondsTogether) })
    .from(attendances)
    .where(eq(attendances.bookingId, bookingId));
  return Math.round((call?.seconds ?? 0) / 60);
}

/** A call that lasted seconds has failed, and the session went on some other way. */
export const minutesHeld = async (tx: Tx, booking: Booking): Promise<number> =>
  (await minutesConnected(tx, booking.id)) || bookedMinutes(booking);

/** For when a call stops, since its note may have been saved while it went on. */
export async function recountMinutes(db: Db, bookingId: string): Promise<void> {
  const minutes = await minutesConnected(db, bookingId);
  if (!minutes) return;
  await db
    .update(bookings)
    .set({ minutes, revision: nextRevision(bookings.revision) })
    .where(
      and(
        eq(bookings.id, bookingId),
        eq(bookings.minutesCorrected, false),
        ne(bookings.minutes, minutes),
      ),
    );
}

/** A session that is held becomes `completed` only with its note. */
function statusWith({ status }: Booking, outcome: Outcome): BookingStatus {
  if (status === 'cancelled' || status === 'completed') return status;
  return outcome === 'held' ? 'in_call' : 'no_show';
}

export async function setOutcome(
  tx: Tx,
  caller: Caller,
  id: string,
  { outcome, minutes: given, baseRevision }: OutcomeInput,
  now: number,
): Promise<Booking> {
  const booking = await lockBooking(tx, caller, id, now);
  enforce(canRecordOutcome(booking, caller.role, now));
  if (given && outcome !== 'held') {
    throw invalidField('minutes', msg('Only a session that was held has minutes.'));
  }
  // Left out, the minutes stay as they are. Null has them counted afresh.
  const kept = given === undefined ? booking.minutes : given;
  const minutes = outcome === 'held' ? (kept ?? (await minutesHeld(tx, booking))) : null;
  const unchanged = alreadyHas(booking, { outcome, minutes });
  if (
    !needsSaving({
      ifStale: msg('This session has changed since you opened it. Please look again.'),
      revision: booking.revision,
      baseRevision,
      unchanged,
    })
  )
    return booking;
  enforce(outcomeFits(booking, outcome));
  return changeBooking(tx, booking, {
    outcome,
    minutes,
    minutesCorrected: Boolean(given),
    status: statusWith(booking, outcome),
  });
}
