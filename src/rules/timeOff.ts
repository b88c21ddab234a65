import { msg } from '../locales/messages';
import type { Verdict } from '../types/errors';
import { MAX_TIME_OFF, type DayRange } from '../types/timeOff';
import { DAY } from './time';
import { allowed, refused } from './verdict';

const TIME_OFF_HORIZON = 730 * DAY;

export const includesDay = ({ firstDay, lastDay }: DayRange, day: string): boolean =>
  firstDay <= day && day <= lastDay;

export const latestDayOff = (today: string): string =>
  new Date(Date.parse(today) + TIME_OFF_HORIZON).toISOString().slice(0, 10);

/** `others` is the therapist's time off that has not ended, and `today` their own date. */
export function canTakeOff(days: DayRange, others: readonly DayRange[], today: string): Verdict {
  const { firstDay, lastDay } = days;
  if (lastDay < firstDay) return refused(msg('The last day cannot be before the first.'));
  if (firstDay < today) return refused(msg('Time off starts today or later.'));
  if (lastDay > latestDayOff(today)) return refused(msg('Time off can be up to two years ahead.'));
  if (others.some((other) => other.firstDay <= lastDay && firstDay <= other.lastDay)) {
    return refused(msg('Some of these days are already time off.'));
  }
  if (others.length >= MAX_TIME_OFF) {
    return refused(
      msg('You can plan up to {max, plural, one {# period} other {# periods}} of time off.', {
        max: MAX_TIME_OFF,
      }),
    );
  }
  return allowed;
}
