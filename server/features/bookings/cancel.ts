import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { canCancel } from '../../../src/rules/sessions';
import type { Booking } from '../../../src/types/bookings';
import type { Caller } from '../../platform/access';
import type { Tx } from '../../platform/database/openDatabase';
import { enforce } from '../../platform/Refusal';
import { sessionsCancelled } from '../notifications/sessionEvents';
import { isComing } from './conditions';
import { lockBooking } from './records';
import { bookings } from './schema';

export async function cancel(tx: Tx, caller: Caller, id: string, now: number): Promise<Booking> {
  const booking = await lockBooking(tx, caller, id);
  const isResent = booking.status === 'cancelled' && booking.cancelledBy === caller.id;
  if (isResent) return booking;

  enforce(canCancel(booking, caller.role, now));
  const change = { status: 'cancelled', cancelledBy: caller.id } as const;
  await tx.update(bookings).set(change).where(eq(bookings.id, id));
  await sessionsCancelled(tx, [booking], caller.id, now);
  return { ...booking, ...change };
}

/** Cancels the sessions among `which` that have not ended, whatever the 24-hour rule says. */
export async function cancelComing(
  tx: Tx,
  which: SQL,
  cancelledBy: string,
  now: number,
): Promise<void> {
  const coming = tx
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(which, isComing(now)))
    .orderBy(bookings.id)
    .for('no key update');
  const cancelled = await tx
    .update(bookings)
    .set({ status: 'cancelled', cancelledBy })
    .where(inArray(bookings.id, coming))
    .returning();
  await sessionsCancelled(tx, cancelled, cancelledBy, now);
}
