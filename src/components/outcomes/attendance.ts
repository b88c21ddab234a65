import { msg, t } from '../../locales/messages';
import { isOver, isSettled } from '../../rules/sessions';
import type { Booking, Outcome, Session } from '../../types/bookings';
import { counted } from '../ui/counted';

export const outcomeLabels: Record<Outcome, string> = {
  held: msg('Held'),
  child_absent: msg('Child absent'),
  therapist_absent: msg('Therapist absent'),
  technical_failure: msg('Technical problem'),
  school_closed: msg('School closed'),
};

/** "Held, 45 minutes" or "Child absent" */
export const outcomeLabel = ({ outcome, minutes }: Session): string | undefined =>
  outcome
    ? `${outcomeLabels[outcome]}${minutes ? `, ${counted(minutes, 'minute')}` : ''}`
    : undefined;

/** Who came to the call, as facts and without blame. Nothing until there is something to say. */
export function attendanceLabel(booking: Booking, now: number): string | undefined {
  const { parentName, parentJoined, therapistName, therapistJoined } = booking;
  const mayStillJoin = !isOver(booking, now) && !isSettled(booking);
  if (parentJoined && therapistJoined) return `${parentName} and ${therapistName} joined.`;
  if (parentJoined || therapistJoined) {
    const [came, other] = parentJoined ? [parentName, therapistName] : [therapistName, parentName];
    // A session with a note may have carried on by phone.
    if (booking.outcome === 'held' || booking.status === 'cancelled') return `${came} joined.`;
    return `${came} joined. ${other} ${mayStillJoin ? 'has not joined yet' : 'did not join'}.`;
  }
  if (booking.status !== 'no_show') return undefined;
  return mayStillJoin ? t('Nobody has joined yet. You can still join.') : t('Nobody joined.');
}
