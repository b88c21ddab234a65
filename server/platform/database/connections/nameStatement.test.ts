import { expect, test } from 'vitest';
import { nameStatement } from './nameStatement';

const nameOf = (text, values = [1]) => nameStatement({ text }, values).name;

test('a text keeps a name of its own, and the names are limited', () => {
  expect([nameOf('begin', []), nameOf('long list', Array(50).fill(1))]).toEqual([
    undefined,
    undefined,
  ]);
  expect(nameStatement({ name: 'given', text: 'select $1' }, [1]).name).toBe('given');
  const names = Array.from({ length: 1000 }, (_, n) => nameOf(`select $1 + ${n}`)).filter(Boolean);
  expect([names.length, new Set(names).size]).toEqual([400, 400]);
  expect(nameOf('select $1 + 7')).toBe(names[7]);
});
