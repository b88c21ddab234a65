import { jest } from '@jest/globals';

const defaults = { timeZone: 'UTC', uses24HourClock: false };

/** The phone's regional settings, which a test may change. */
export const region = { ...defaults };

export const reset = () => Object.assign(region, defaults);

jest.doMock('react-native-localize', () => ({
  getTimeZone: () => region.timeZone,
  uses24HourClock: () => region.uses24HourClock,
}));
