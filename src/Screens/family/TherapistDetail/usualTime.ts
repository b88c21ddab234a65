import { dateParts, localDate, timeLabel } from '../../../components/ui/times';
import { DAY } from '../../../rules/time';
import type { Slot } from '../../../types/availability';
import type { Booking } from '../../../types/bookings';
import { childAndTherapistKey } from '../../../components/sessions/childAndTherapistKey';

const WEEK = 7 * DAY;

const weekdayOf = (instant: string): string => dateParts(localDate(instant)).weekday;

export interface UsualTime {
  startAt?: string;
  /** Says what was chosen, or why nothing was. */
  message: string;
  exact: boolean;
}

/**
 * The next open time that repeats `last`: on its weekday, in a later week that is not booked yet.
 * It goes by this device's clock face, so 4 pm stays 4 pm across a clock change.
 */
export function usualTime(last: Booking, slots: Slot[], coming: Booking[]): UsualTime {
  const weekday = weekdayOf(last.startAt);
  const lastDay = localDate(last.startAt);
  const time = timeLabel(last.startAt);
  const bookedDays = coming
    .filter(
      (other) =>
        childAndTherapistKey(other) === childAndTherapistKey(last) && other.status !== 'cancelled',
    )
    .map(({ startAt }) => localDate(startAt));
  const open = slots
    .map(({ startAt }) => startAt)
    .filter((start) => weekdayOf(start) === weekday && localDate(start) > lastDay)
    .filter((start) => !bookedDays.includes(localDate(start)));

  const [first] = open;
  if (!first) {
    const repeated = bookedDays.some((day) => day > lastDay && dateParts(day).weekday === weekday);
    const cause = repeated ? `A later ${weekday} is already booked` : `No other ${weekday} is open`;
    const message = `${cause}. Choose another day, or come back later: times open 14 days ahead.`;
    return { message, exact: false };
  }

  const thatDay = open.filter((start) => localDate(start) === localDate(first));
  const same = thatDay.find((start) => timeLabel(start) === time);
  if (same)
    return { startAt: same, message: `Your usual ${weekday} at ${time} is chosen.`, exact: true };

  const distance = (start: string) => {
    const since = Date.parse(start) - Date.parse(last.startAt);
    return Math.abs(since - Math.round(since / WEEK) * WEEK);
  };
  return {
    startAt: thatDay.sort((a, b) => distance(a) - distance(b))[0],
    message: `Your usual ${time} is not open that ${weekday}, so the nearest time is chosen.`,
    exact: false,
  };
}
