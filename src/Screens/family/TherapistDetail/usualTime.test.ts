import { expect, test, vi } from 'vitest';
import { usualTime } from './usualTime';

vi.mock('react-native-localize', () => ({
  getTimeZone: () => 'America/New_York',
  uses24HourClock: () => false,
}));

// Tuesday at 4 pm, in the week before the clocks go forward.
const last = { childId: 'a', therapistId: 'b', status: 'booked', startAt: '2027-03-09T21:00:00Z' };
const choose = (starts, coming = []) =>
  usualTime(
    last,
    starts.map((startAt) => ({ startAt })),
    coming,
  );

test('4 pm stays 4 pm across a clock change', () => {
  const usual = choose(['2027-03-15T20:00:00Z', '2027-03-16T20:00:00Z', '2027-03-16T21:00:00Z']);
  expect(usual).toMatchObject({ startAt: '2027-03-16T20:00:00Z', exact: true });
});

test('the nearest time that day is preferred to skipping a week', () => {
  const usual = choose(['2027-03-16T13:00:00Z', '2027-03-16T19:00:00Z', '2027-03-23T20:00:00Z']);
  expect(usual).toMatchObject({ startAt: '2027-03-16T19:00:00Z', exact: false });
});

test.each([
  ['the same child', {}, '2027-03-23T20:00:00Z'],
  ['a sibling', { childId: 'c' }, '2027-03-16T20:00:00Z'],
  ['nobody any more', { status: 'cancelled' }, '2027-03-16T20:00:00Z'],
])('with next Tuesday booked for %s', (_, change, startAt) => {
  const booked = { ...last, startAt: '2027-03-16T14:00:00Z', ...change };
  expect(choose(['2027-03-16T20:00:00Z', '2027-03-23T20:00:00Z'], [booked]).startAt).toBe(startAt);
});

test('nothing is chosen when no later Tuesday is open', () => {
  const usual = choose(['2027-03-09T22:00:00Z', '2027-03-17T20:00:00Z']);
  expect(usual.startAt).toBeUndefined();
  expect(usual.message).toContain('No other Tuesday');
});
