import { useState } from 'react';
import { allItems } from '../../../components/ui/List';
import { CURRENT_SESSIONS, useBookingsInfiniteQuery } from '../../../store/endpoints/bookings';
import type { Slot } from '../../../types/availability';
import type { Booking } from '../../../types/bookings';
import { usualTime, type UsualTime } from './usualTime';

/** Worked out once, so that a refresh never changes the time under the parent's thumb. */
export function useUsualTime(
  last: Booking | undefined,
  freshSlots: Slot[] | undefined,
): UsualTime | undefined {
  const [usual, setUsual] = useState<UsualTime>();
  const coming = useBookingsInfiniteQuery(CURRENT_SESSIONS).currentData;
  if (!usual && last && freshSlots && coming) {
    setUsual(usualTime(last, freshSlots, allItems(coming)));
  }
  return usual;
}
