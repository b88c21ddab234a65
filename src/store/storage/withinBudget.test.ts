import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SAVED_BYTES, withinBudget } from './withinBudget';

function record(child, notes, text) {
  const ids = Array.from({ length: notes }, (_, age) => `${child}-${age}`);
  return {
    goals: [],
    notes: ids.map((id) => ({ id, summary: text })),
    charts: [{ goalId: 'goal', points: [{ at: '2027-03-01T09:00:00.000Z', score: 5 }] }],
  };
}

test('years of notes in any script fit, and each child keeps the latest with their charts', () => {
  const longText = fc.constantFrom('a', '"', '評', '😀').map((letter) => letter.repeat(5000));
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 150 }), { minLength: 1, maxLength: 6 }),
      longText,
      (counts, text) => {
        const progress = Object.fromEntries(
          counts.map((notes, child) => [child, record(child, notes, text)]),
        );
        const saved = { current: [{ id: 'next' }], children: [{ id: '0' }], progress };

        const kept = withinBudget(saved);

        expect(Buffer.byteLength(JSON.stringify(JSON.stringify(kept)))).toBeLessThanOrEqual(
          SAVED_BYTES,
        );
        expect(kept).toMatchObject({ current: saved.current, children: saved.children });
        counts.forEach((_, child) => {
          const { length } = kept.progress[child].notes;
          expect(length).toBeGreaterThan(0);
          expect(kept.progress[child]).toEqual(record(child, length, text));
        });
      },
    ),
    { seed: 4, numRuns: 15 },
  );
});
