import { isOver, isSettled } from '../../rules/sessions';
import type { Booking } from '../../types/bookings';

/** Who came to the call, as facts and without blame. Nothing until there is something to say. */
export function attendanceLabel(booking: Booking, now: number): string | undefined {
  const { parentName, parentJoined, therapistName, therapistJoined } = booking;
  const mayStillJoin = !isOver(booking, now) && !isSettled(booking);
  if (parentJoined && therapistJoined) return `${parentName} and ${therapistName} joined.`;
  if (parentJoined || therapistJoined) {
    const [came, other] = parentJoined ? [parentName, therapistName] : [therapistName, parentName];
    // A session with a note may have carried on by phone.
    if (isSettled(booking)) return `${came} joined.`;
    return `${came} joined. ${other} ${mayStillJoin ? 'has not joined yet' : 'did not join'}.`;
  }
  if (booking.status !== 'no_show') return undefined;
  return mayStillJoin ? 'Nobody has joined yet. You can still join.' : 'Nobody joined.';
}
