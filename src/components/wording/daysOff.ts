import type { DayRange } from '../../types/timeOff';
import { dayLabel } from './times';

/** "Mon 8 Mar to Fri 12 Mar", or the one day. */
export const daysLabel = ({ firstDay, lastDay }: DayRange, now: number): string =>
  [...new Set([firstDay, lastDay])].map((day) => dayLabel(day, now)).join(' to ');
