import type { DayRange } from '../../types/timeOff';
import { dateParts, localDate, shortDateLabel } from '../ui/times';

// Never "Today", since the days are in the zone of the weekly hours, which may not be this device's.
function dateLabel(date: string, now: number): string {
  const year = date.slice(0, 4);
  const label = `${dateParts(date).weekday.slice(0, 3)} ${shortDateLabel(date)}`;
  return localDate(now).startsWith(year) ? label : `${label} ${year}`;
}

/** "Mon 8 Mar to Fri 12 Mar", or the one day. */
export const daysLabel = ({ firstDay, lastDay }: DayRange, now: number): string =>
  [...new Set([firstDay, lastDay])].map((day) => dateLabel(day, now)).join(' to ');
