import { childAndTherapistKey } from '../../../components/sessions/childAndTherapistKey';
import {
  clockLabel,
  localDate,
  minuteOfDay,
  weekdayName,
  weekdayOf,
} from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { DAY } from '../../../rules/time';
import type { Slot } from '../../../types/availability';
import type { Booking } from '../../../types/bookings';

const WEEK = 7 * DAY;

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
  const lastDay = localDate(last.startAt);
  const minute = minuteOfDay(last.startAt);
  const repeats = (day: string) => day > lastDay && weekdayOf(day) === weekdayOf(lastDay);
  const weekday = weekdayName(weekdayOf(lastDay));
  const time = clockLabel(minute);
  const bookedDays = coming
    .filter(
      (other) =>
        childAndTherapistKey(other) === childAndTherapistKey(last) && other.status !== 'cancelled',
    )
    .map(({ startAt }) => localDate(startAt));
  const open = slots
    .map(({ startAt }) => startAt)
    .filter((start) => repeats(localDate(start)) && !bookedDays.includes(localDate(start)));

  const [first] = open;
  if (!first) {
    const cause = bookedDays.some(repeats)
      ? t('A later {weekday} is already booked.', { weekday })
      : t('No other {weekday} is open.', { weekday });
    const advice = t('Choose another day, or come back later: times open 14 days ahead.');
    return { message: [cause, advice].join(' '), exact: false };
  }

  const thatDay = open.filter((start) => localDate(start) === localDate(first));
  const same = thatDay.find((start) => minuteOfDay(start) === minute);
  if (same)
    return {
      startAt: same,
      message: t('Your usual {weekday} at {time} is chosen.', { weekday, time }),
      exact: true,
    };

  const distance = (start: string) => {
    const since = Date.parse(start) - Date.parse(last.startAt);
    return Math.abs(since - Math.round(since / WEEK) * WEEK);
  };
  return {
    startAt: thatDay.sort((a, b) => distance(a) - distance(b))[0],
    message: t('Your usual {time} is not open that {weekday}, so the nearest time is chosen.', {
      time,
      weekday,
    }),
    exact: false,
  };
}
