import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changedElsewhere, merge, prosePart } from './merge';

const shape = {
  split: (values) =>
    Object.fromEntries(values.map((value, index) => [index, prosePart(`Part ${index}`, value)])),
  join: (parts) => Object.values(parts).map(({ value }) => value),
};
const version = fc.array(fc.constantFrom('', 'a', 'b', 'c'), { minLength: 4, maxLength: 4 });
const from = (values, sent?) => ({ revision: 1, values, sent });

test('each part takes the side that changed it, and clashes only if both did, differently', () => {
  fc.assert(
    fc.property(version, version, version, (base, mine, theirs) => {
      const { clashes, resolve } = merge(shape, from(base), mine, theirs);
      base.forEach((was, index) => {
        const clash = new Set([was, mine[index], theirs[index]]).size === 3;
        expect(clashes.some(({ key }) => key === String(index))).toBe(clash);
        expect(resolve()[index]).toBe(mine[index] === was ? theirs[index] : mine[index]);
        if (clash) expect(resolve({ [index]: 'theirs' })[index]).toBe(theirs[index]);
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("one's own save whose reply was lost is no clash, and can be taken back", () => {
  fc.assert(
    fc.property(version, version, version, (base, sent, mine) => {
      const { clashes, resolve } = merge(shape, from(base, [sent]), mine, sent);
      expect([clashes, resolve(), changedElsewhere(shape, from(base, [sent]), sent)]).toEqual([
        [],
        mine,
        [],
      ]);
    }),
    { seed: 2, numRuns: 500 },
  );
});
