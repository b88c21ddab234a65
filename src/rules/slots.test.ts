import fc from 'fast-check';
import moment from 'moment-timezone';
import { describe, expect, test } from 'vitest';
import { isKnownZone, isOfferedStart, openSlots } from './slots';
import { DAY, HOUR, MINUTE } from './time';

const [SUNDAY, MONDAY, TUESDAY] = [0, 1, 2];
const at = (time) => Date.parse(`2027-${time}Z`);
const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function schedule(now, timezone, sessionMinutes, weekday, ...hours) {
  const blocks = hours.map((range) => {
    const [startMinute, endMinute] = range.split('-').map(minuteOf);
    return { weekday, startMinute, endMinute, timezone };
  });
  return { blocks, sessionMinutes, now: at(now) };
}

/** The UTC start times, by date. */
function startsOf(input) {
  const days = {};
  for (const { startAt } of openSlots(input)) {
    (days[startAt.slice(5, 10)] ??= []).push(startAt.slice(11, 16));
  }
  return days;
}

describe('when the clocks change', () => {
  const newYork = (now, ...rest) => startsOf(schedule(now, 'America/New_York', ...rest));

  test('the wall-clock time holds in spring', () => {
    expect(newYork('03-05T12:00', 60, SUNDAY, '13:00-14:00')).toEqual({
      '03-07': ['18:00'],
      '03-14': ['17:00'],
    });
  });

  test('the wall-clock time holds in autumn', () => {
    expect(newYork('10-29T12:00', 60, MONDAY, '09:00-10:00')).toEqual({
      '11-01': ['13:00'],
      '11-08': ['14:00'],
    });
  });

  test('a block over the skipped hour is an hour shorter', () => {
    expect(newYork('03-12T12:00', 60, SUNDAY, '01:00-04:00')).toEqual({
      '03-14': ['06:00', '07:00'],
      '03-21': ['05:00', '06:00', '07:00'],
    });
  });

  test('a block that starts in the skipped hour starts at the jump', () => {
    expect(newYork('03-12T12:00', 30, SUNDAY, '02:30-04:00')).toEqual({
      '03-14': ['07:00', '07:30'],
      '03-21': ['06:30', '07:00', '07:30'],
    });
  });

  test('a block over the repeated hour is an hour longer', () => {
    expect(newYork('11-05T12:00', 60, SUNDAY, '00:00-03:00')).toEqual({
      '11-07': ['04:00', '05:00', '06:00', '07:00'],
      '11-14': ['05:00', '06:00', '07:00'],
    });
  });
});

test('a half-hour zone gives half-hour times, under its old name too', () => {
  for (const zone of ['Asia/Kolkata', 'Asia/Calcutta']) {
    expect(startsOf(schedule('01-29T12:00', zone, 60, MONDAY, '09:00-11:00'))).toEqual({
      '02-01': ['03:30', '04:30'],
      '02-08': ['03:30', '04:30'],
    });
  }
});

test('a block that ends at midnight keeps its last slot', () => {
  const late = schedule('01-29T12:00', 'Europe/London', 60, MONDAY, '22:00-24:00');
  expect(startsOf(late)).toEqual({ '02-01': ['22:00', '23:00'], '02-08': ['22:00', '23:00'] });
  expect(openSlots(late)[1].endAt).toBe('2027-02-02T00:00:00.000Z');
});

test('a slot that does not fit is left out', () => {
  expect(startsOf(schedule('01-29T12:00', 'Europe/Berlin', 45, TUESDAY, '09:00-11:00'))).toEqual({
    '02-02': ['08:00', '08:45'],
    '02-09': ['08:00', '08:45'],
  });
});

test('exactly 12 hours ahead is offered, and exactly 14 days ahead is not', () => {
  expect(
    startsOf(schedule('02-01T00:00', 'UTC', 60, MONDAY, '00:00-01:00', '11:00-13:00')),
  ).toEqual({ '02-01': ['12:00'], '02-08': ['00:00', '11:00', '12:00'] });
});

test('a busy time hides the slots that it overlaps, but not those that it touches', () => {
  const morning = schedule('01-29T12:00', 'UTC', 60, MONDAY, '09:00-13:00');
  const busy = [{ start: at('02-01T10:00'), end: at('02-01T11:01') }];
  expect(startsOf({ ...morning, busy })['02-01']).toEqual(['09:00', '12:00']);
});

test('only the exact start of an open slot is offered', () => {
  const morning = schedule('01-29T12:00', 'UTC', 60, MONDAY, '09:00-11:00');
  const nine = at('02-01T09:00');
  expect(isOfferedStart(morning, nine)).toBe(true);
  for (const start of [nine + 1, nine + 30 * MINUTE, nine - 7 * DAY, nine + 14 * DAY, NaN]) {
    expect(isOfferedStart(morning, start)).toBe(false);
  }
  expect(isOfferedStart({ ...morning, busy: [{ start: nine, end: nine + 1 }] }, nine)).toBe(false);
});

test('no hours give no slots', () => {
  expect(openSlots({ blocks: [], sessionMinutes: 30, now: at('01-29T12:00') })).toEqual([]);
});

test('only IANA names are zones', () => {
  expect(['UTC', 'Asia/Calcutta', 'Europe/Kyiv'].every(isKnownZone)).toBe(true);
  expect(['', 'Mars/Olympus', '+05:30', 'constructor', '__proto__'].some(isKnownZone)).toBe(false);
});

/** The rule as it is worded: walks real time a quarter of an hour at a time and reads the clock. */
function plainSlots({ blocks, sessionMinutes, busy, now }) {
  const zone = moment.tz.zone(blocks[0].timezone);
  const length = sessionMinutes * MINUTE;
  const firstShowing = (wall) => {
    let instant = wall - 15 * HOUR;
    while (instant - zone.utcOffset(instant) * MINUTE < wall) instant += 15 * MINUTE;
    return instant;
  };
  const starts = [];
  for (let days = -3; days < 18; days++) {
    const date = moment.utc(now).startOf('day').add(days, 'days');
    for (const block of blocks.filter(({ weekday }) => weekday === date.day())) {
      const closes = firstShowing(+date + block.endMinute * MINUTE);
      let start = firstShowing(+date + block.startMinute * MINUTE);
      for (; start + length <= closes; start += length) starts.push(start);
    }
  }
  return starts
    .filter((start) => now + 12 * HOUR <= start && start < now + 14 * DAY)
    .filter((start) => !busy.some((range) => range.start < start + length && start < range.end))
    .sort((a, b) => a - b)
    .map((start) => ({
      startAt: new Date(start).toISOString(),
      endAt: new Date(start + length).toISOString(),
    }));
}

const awkwardZones = [
  'America/Havana',
  'America/Santiago',
  'America/Nuuk',
  'Antarctica/Troll',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
];

/** Any zone and weekly hours, with `now` shortly before a clock change where the zone has one. */
const schedules = fc
  .record({
    timezone: fc.oneof(fc.constantFrom(...awkwardZones), fc.constantFrom(...moment.tz.names())),
    after: fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2045, 0) }),
    lead: fc.noBias(fc.integer({ min: 0, max: 15 * DAY })),
    sessionMinutes: fc.constantFrom(30, 45, 60),
    quarterHours: fc.array(fc.uniqueArray(fc.nat(96), { minLength: 2, maxLength: 6 }), {
      minLength: 7,
      maxLength: 7,
    }),
    taken: fc.array(fc.tuple(fc.nat(15 * 96), fc.integer({ min: 1, max: 100 }))),
  })
  .map(({ timezone, after, lead, sessionMinutes, quarterHours, taken }) => {
    const change = moment.tz.zone(timezone).untils.find((until) => until > after);
    const now = (Number.isFinite(change) ? change : after) - lead;
    const blocks = quarterHours.flatMap((marks, weekday) =>
      marks
        .toSorted((a, b) => a - b)
        .map((mark, index, sorted) => ({
          weekday,
          timezone,
          startMinute: sorted[index - 1] * 15,
          endMinute: mark * 15,
        }))
        .slice(1)
        .reverse(),
    );
    const busy = taken.map(([from, quarters]) => {
      const start = now - (now % HOUR) + from * 15 * MINUTE;
      return { start, end: start + quarters * 15 * MINUTE };
    });
    return { blocks, sessionMinutes, busy, now };
  });

test('agrees with a plain reading of the rule in any zone', () => {
  fc.assert(
    fc.property(schedules, (input) => {
      expect(openSlots(input)).toEqual(plainSlots(input));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('slots never overlap, and each is an offered start', () => {
  fc.assert(
    fc.property(schedules, (input) =>
      openSlots(input).every(
        ({ startAt }, index, slots) =>
          (index === 0 || slots[index - 1].endAt <= startAt) &&
          isOfferedStart(input, Date.parse(startAt)),
      ),
    ),
    { seed: 2, numRuns: 50 },
  );
});
