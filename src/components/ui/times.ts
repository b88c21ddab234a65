import { getTimeZone, uses24HourClock } from 'react-native-localize';
import { msg, t } from '../../locales/messages';
import { ageOn } from '../../rules/birthDate';
import { DAY } from '../../rules/time';

type Instant = string | number;

export const WEEKDAYS = msg('Sunday Monday Tuesday Wednesday Thursday Friday Saturday').split(' ');
const MONTHS = msg(
  'January February March April May June July August September October November December',
).split(' ');
const NEAR_DAYS: Record<number, string> = {
  [-1]: msg('Yesterday'),
  0: msg('Today'),
  1: msg('Tomorrow'),
};

export const deviceZone = (): string => getTimeZone();

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function makeFormatter(timeZone: string): Intl.DateTimeFormat {
  const two = '2-digit';
  const parts = { year: 'numeric', month: two, day: two, hour: two, minute: two } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...parts, hourCycle: 'h23', timeZone });
  } catch {
    // An older phone lacks newer names, such as Europe/Kyiv. It then shows only its own time.
    return new Intl.DateTimeFormat('en-US', { ...parts, hourCycle: 'h23' });
  }
}

function wallClock(instant: Instant, timeZone: string): { date: string; minute: number } {
  const formatter = formatters.get(timeZone) ?? makeFormatter(timeZone);
  formatters.set(timeZone, formatter);
  const [month, day, year, hour, minute] = formatter.format(new Date(instant)).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, minute: Number(hour) * 60 + Number(minute) };
}

/** The calendar date, as `YYYY-MM-DD`, that an instant falls on for this device. */
export const localDate = (instant: Instant): string => wallClock(instant, deviceZone()).date;

/** "4:00 pm" or "16:00", from minutes after midnight. */
export function clockLabel(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  if (uses24HourClock()) return `${String(hour).padStart(2, '0')}:${minutes}`;
  return `${hour % 12 || 12}:${minutes} ${hour % 24 < 12 ? 'am' : 'pm'}`;
}

export const timeLabel = (instant: Instant): string =>
  clockLabel(wallClock(instant, deviceZone()).minute);

export function dateParts(date: string): { weekday: string; day: number; month: string } {
  const midnight = new Date(date);
  return {
    weekday: WEEKDAYS[midnight.getUTCDay()] ?? '',
    day: midnight.getUTCDate(),
    month: MONTHS[midnight.getUTCMonth()] ?? '',
  };
}

/** "5 Jan" */
export function shortDateLabel(date: string): string {
  const { day, month } = dateParts(date);
  return `${day} ${month.slice(0, 3)}`;
}

/** "Tuesday 5 January", with the year when it is not this one. */
export function longDateLabel(date: string, now: number): string {
  const { weekday, day, month } = dateParts(date);
  const year = date.slice(0, 4);
  return `${weekday} ${day} ${month}${localDate(now).startsWith(year) ? '' : ` ${year}`}`;
}

/** "Tomorrow" or "Tue 5 Jan" */
export function dayLabel(date: string, now: number): string {
  const today = localDate(now);
  const year = today.startsWith(date.slice(0, 4)) ? '' : ` ${date.slice(0, 4)}`;
  return (
    NEAR_DAYS[(Date.parse(date) - Date.parse(today)) / DAY] ??
    `${dateParts(date).weekday.slice(0, 3)} ${shortDateLabel(date)}${year}`
  );
}

/** "Tomorrow, 4:00 pm" */
export const whenLabel = (instant: Instant, now: number): string =>
  `${dayLabel(localDate(instant), now)}, ${timeLabel(instant)}`;

/** "New York time" */
export const zoneLabel = (zone: string): string =>
  `${zone.split('/').at(-1)?.replaceAll('_', ' ')} time`;

/** "Monday, 9:00 am Kolkata time", or nothing where that zone's clock agrees with this device's. */
export function otherZoneLabel(instant: Instant, zone: string | null): string | undefined {
  if (!zone) return undefined;
  const here = wallClock(instant, deviceZone());
  const there = wallClock(instant, zone);
  if (here.date === there.date && here.minute === there.minute) return undefined;
  const weekday = here.date === there.date ? '' : `${dateParts(there.date).weekday}, `;
  return `${weekday}${clockLabel(there.minute)} ${zoneLabel(zone)}`;
}

export function ageLabel(dateOfBirth: string, now: number): string {
  const age = ageOn(dateOfBirth, localDate(now));
  return age ? `Age ${age}` : t('Under 1');
}
