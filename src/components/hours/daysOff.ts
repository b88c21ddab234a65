import { t } from '../../locales/messages';
import type { DayRange } from '../../types/timeOff';
import { dateLabel } from '../ui/times';

/**
 * "Mon 8 Mar to Fri 12 Mar", or the one day. Never "Today", since the days are in the zone of the
 * weekly hours, which may not be this device's.
 */
export function daysLabel({ firstDay, lastDay }: DayRange, now: number): string {
  const first = dateLabel(firstDay, now);
  return firstDay === lastDay
    ? first
    : t('{first} to {last}', { first, last: dateLabel(lastDay, now) });
}
