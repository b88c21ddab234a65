import { allItems } from '../../../components/ui/List';
import { DAY } from '../../../rules/time';
import { PAST_SESSIONS, useBookingsInfiniteQuery } from '../../../store/endpoints/bookings';
import type { Booking } from '../../../types/bookings';
import { childAndTherapistKey } from '../../../components/sessions/childAndTherapistKey';

/** Long enough to bridge an illness or a holiday. */
const REMEMBERED_FOR = 35 * DAY;

/** The latest session of each child and therapist who met lately and are not in `upcoming`. */
export function useUnbooked(upcoming: Booking[], now: number): Booking[] {
  const past = useBookingsInfiniteQuery(PAST_SESSIONS).currentData;
  const seen = new Set(upcoming.map(childAndTherapistKey));
  const unbooked: Booking[] = [];
  for (const session of past ? allItems(past) : []) {
    const recent = now - Date.parse(session.startAt) < REMEMBERED_FOR;
    const held = session.status !== 'cancelled' && session.childId && session.therapistId;
    if (!recent || !held || seen.has(childAndTherapistKey(session))) continue;
    seen.add(childAndTherapistKey(session));
    unbooked.push(session);
  }
  return unbooked;
}
