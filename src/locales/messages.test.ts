import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listLabel, msg, t } from './messages';

const awkward = fc.string({
  unit: fc.constantFrom(
    '\\',
    '\\x41',
    '\\u0041',
    '{',
    '}',
    '{name}',
    '#',
    "'",
    '$&',
    'a',
    'ش',
    ' ',
  ),
});

test("a user's text stays as it was typed, wherever it is put", () => {
  fc.assert(
    fc.property(awkward, awkward, (name, other) => {
      expect(t('Hello, {name}', { name })).toBe(`Hello, ${name}`);
      expect(t(msg('{count, plural, other {# for {name}}}', { count: 2, name }))).toBe(
        `2 for ${name}`,
      );
      expect(listLabel([name, other, name])).toBe(`${name}, ${other}, ${name}`);
    }),
    { seed: 1 },
  );
});

test.each([
  [0, '0 goals'],
  [1, '1 goal'],
  [1200, '1,200 goals'],
])('%i is counted as %s', (count, words) => {
  expect(t('{count, plural, one {# goal} other {# goals}}', { count })).toBe(words);
});
