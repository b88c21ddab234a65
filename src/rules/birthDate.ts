import { msg } from '../locales/messages';
import type { Verdict } from '../types/errors';
import { HOUR } from './time';
import { allowed, refused } from './verdict';

const MAX_AGE = 18;

const dateAt = (instant: number): string => new Date(instant).toISOString().slice(0, 10);

/** "Today" is any date that it is somewhere on Earth, so no family's zone refuses a true date. */
export function checkBirthDate(dateOfBirth: string, now: number): Verdict {
  if (dateOfBirth > dateAt(now + 14 * HOUR)) return refused(msg('Enter a date that has passed.'));
  const today = dateAt(now - 12 * HOUR);
  const earliest = `${Number(today.slice(0, 4)) - MAX_AGE}${today.slice(4)}`;
  return dateOfBirth < earliest
    ? refused(
        msg('Enter a date within the last {years, plural, one {year} other {# years}}.', {
          years: MAX_AGE,
        }),
      )
    : allowed;
}

/** Whole years between two calendar dates. */
export function ageOn(dateOfBirth: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return Math.max(0, today.slice(5) < dateOfBirth.slice(5) ? years - 1 : years);
}
