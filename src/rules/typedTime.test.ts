import fc from 'fast-check';
import { expect, test } from 'vitest';
import { t } from '../locales/messages';
import { readTypedTime } from './typedTime';

test.each([
  ['9am', 540],
  [' 9.30 P.M. ', 1290],
  ['12 am', 0],
  ['12:15pm', 735],
  ['09:00', 540],
  ['1430', 870],
  ['14h30', 870],
  ['１４：００', 840],
  ['noon', 720],
  ['24:00', 1440],
])('%s is read the same on either clock', (typed, minute) => {
  expect(readTypedTime(typed, true)).toEqual({ minute });
  expect(readTypedTime(typed, false)).toEqual({ minute });
});

test('a bare hour is ambiguous only on a 12-hour clock', () => {
  expect(readTypedTime('3:00', true)).toEqual({ minute: 180 });
  expect(t(readTypedTime('3:00', false).problem)).toBe('Add am or pm after 3:00.');
});

test.each(['', 'soon', '25:00', '24:01', '9:60', '13pm'])('"%s" is refused', (typed) => {
  expect(t(readTypedTime(typed, true).problem)).toBe('Enter a time such as 14:30.');
});

test('every minute of the day reads back from its 12-hour form', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1439 }), (minute) => {
      const typed = new Date(minute * 60_000).toLocaleTimeString('en-US', {
        timeZone: 'UTC',
        timeStyle: 'short',
      });
      expect(readTypedTime(typed, false)).toEqual({ minute });
    }),
    { seed: 1 },
  );
});
