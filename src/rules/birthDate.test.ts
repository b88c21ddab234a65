import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { t } from '../locales/messages';
import { ageOn, checkBirthDate } from './birthDate';

const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2040, 0) });
const zones = fc.constantFrom(
  'Etc/GMT+12',
  'America/Los_Angeles',
  'UTC',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
);
const date = (day) => day.format('YYYY-MM-DD');
const options = { seed: 1, numRuns: 500 };

test("a birth on the family's own today, or within 18 years of it, is accepted in any zone", () => {
  const daysAgo = fc.oneof(fc.constant(0), fc.nat(18 * 365 + 4));
  fc.assert(
    fc.property(instants, zones, daysAgo, (now, zone, days) => {
      const born = moment.utc(date(moment.tz(now, zone))).subtract(days, 'days');
      expect(checkBirthDate(date(born), now)).toEqual({ allowed: true });
    }),
    options,
  );
});

test('a date that is still to come everywhere, or over 18 years ago everywhere, is refused', () => {
  fc.assert(
    fc.property(
      instants,
      fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 20_000 })),
      (now, days) => {
        const future = moment.tz(now, 'Pacific/Kiritimati').add(days, 'days');
        const longAgo = moment.tz(now, 'Etc/GMT+12').subtract(18, 'years').subtract(days, 'days');
        expect(t(checkBirthDate(date(future), now).reason)).toContain('has passed');
        expect(t(checkBirthDate(date(longAgo), now).reason)).toContain('18 years');
      },
    ),
    options,
  );
});

test('age goes up on the birthday and not the day before', () => {
  fc.assert(
    fc.property(instants, fc.integer({ min: 1, max: 18 }), (instant, years) => {
      const born = moment.utc(instant);
      fc.pre(born.format('MM-DD') !== '02-29');
      const birthday = born.clone().add(years, 'years');
      expect(ageOn(date(born), date(birthday))).toBe(years);
      expect(ageOn(date(born), date(birthday.subtract(1, 'day')))).toBe(years - 1);
    }),
    options,
  );
});

test('a child born on 29 February turns a year older on 1 March', () => {
  expect([ageOn('2020-02-29', '2027-02-28'), ageOn('2020-02-29', '2027-03-01')]).toEqual([6, 7]);
});
