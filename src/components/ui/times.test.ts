import { expect, test, vi } from 'vitest';
import { otherZoneLabel } from './times';

vi.mock('react-native-localize', () => ({
  getTimeZone: () => 'America/New_York',
  uses24HourClock: () => false,
}));
vi.stubEnv('TZ', 'America/New_York');

const NOON = '2027-03-01T17:00:00Z';

test("a zone that the phone does not know leaves only the phone's own time", () => {
  expect(otherZoneLabel(NOON, 'Asia/Kolkata')).toBe('10:30 pm Kolkata time');
  expect(otherZoneLabel(NOON, 'Europe/Newly_Named')).toBeUndefined();
});
