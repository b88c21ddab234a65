import { expect, test } from 'vitest';
import { readTypedTime } from '../rules/typedTime';
import { plainDigits } from './typedText';

test('the digits of every decimal numbering system are read', () => {
  const systems = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) =>
      new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(1234567890),
    )
    .filter((typed) => /^\p{Nd}+$/u.test(typed));
  expect(systems.length).toBeGreaterThan(50);
  expect(new Set(systems.map(plainDigits))).toEqual(new Set(['1234567890']));
});

test('a time is read in any digits', () => {
  expect(readTypedTime('\u200f١٤:٣٠', true)).toEqual({ minute: 870 });
});
