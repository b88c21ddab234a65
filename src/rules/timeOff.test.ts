import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_TIME_OFF } from '../types/timeOff';
import { dateIn, openSlots, timeOfDays } from './slots';
import { DAY } from './time';
import { canTakeOff, includesDay } from './timeOff';

const dateOf = (instant) => new Date(instant).toISOString().slice(0, 10);

const daysFrom = (origin, [offset, length]) => ({
  firstDay: dateOf(origin + offset * DAY),
  lastDay: dateOf(origin + (offset + length) * DAY),
});

const spans = fc.tuple(fc.integer({ min: -3, max: 16 }), fc.nat(5));
// Santiago and Havana change their clocks at midnight.
const zones = fc.constantFrom(
  'UTC',
  'America/Santiago',
  'America/Havana',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const moments = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });

test("time off removes exactly the slots that start on its days in the therapist's zone", () => {
  const lists = fc.array(spans, { maxLength: 3 });
  const lengths = fc.constantFrom(30, 45, 60);
  fc.assert(
    fc.property(zones, moments, lists, lengths, (timezone, now, list, sessionMinutes) => {
      const blocks = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
        { weekday, startMinute: 0, endMinute: 120, timezone },
        { weekday, startMinute: 1320, endMinute: 1440, timezone },
      ]);
      const schedule = { blocks, sessionMinutes, now };
      const timeOff = list.map((span) => daysFrom(now, span));
      const isWorking = ({ startAt }) =>
        !timeOff.some((days) => includesDay(days, dateIn(timezone, Date.parse(startAt))));
      expect(openSlots({ ...schedule, timeOff })).toEqual(openSlots(schedule).filter(isWorking));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('days run from their first instant to their last', () => {
  fc.assert(
    fc.property(zones, moments, spans, (zone, now, span) => {
      const days = daysFrom(now, span);
      const { start, end } = timeOfDays(days, zone);
      const edges = [start - 1, start, end - 1, end];
      const inside = edges.map((instant) => includesDay(days, dateIn(zone, instant)));
      expect(inside).toEqual([false, true, true, false]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('days can be taken off unless one of them is past or already off', () => {
  fc.assert(
    fc.property(moments, spans, spans, (now, span, otherSpan) => {
      const [today, other] = [dateOf(now), daysFrom(now, otherSpan)];
      const each = Array.from({ length: span[1] + 1 }, (_, n) => dateOf(now + (span[0] + n) * DAY));
      expect(canTakeOff(daysFrom(now, span), [other], today).allowed).toBe(
        each.every((day) => day >= today && !includesDay(other, day)),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the number of periods is limited', () => {
  const [next, ...planned] = Array.from({ length: MAX_TIME_OFF + 1 }, (_, n) =>
    daysFrom(0, [n, 0]),
  );
  expect(canTakeOff(next, planned.slice(1), '1970-01-01').allowed).toBe(true);
  expect(canTakeOff(next, planned, '1970-01-01').allowed).toBe(false);
});
