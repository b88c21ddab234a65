import { expect, test, vi } from 'vitest';
import { inBatches } from './inBatches';

const doubles = async (keys) => new Map(keys.filter(Boolean).map((key) => [key, key * 2]));

test('keys asked for together share one look-up, and each gets its own answer', async () => {
  const lookUp = vi.fn(doubles);
  const get = inBatches(lookUp);
  expect(await Promise.all([get(1), get(0), get(3)])).toEqual([2, undefined, 6]);
  expect(lookUp.mock.calls).toEqual([[[1, 0, 3]]]);
});

test('a key never joins a look-up that has begun, and a failure ends with its batch', async () => {
  let late;
  const get = inBatches(async (keys) => {
    if (late) return doubles(keys);
    late = get(1);
    throw new Error('down');
  });
  await expect(get(1)).rejects.toThrow('down');
  expect(await late).toBe(2);
});
