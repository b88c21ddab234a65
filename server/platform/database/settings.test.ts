import { expect, test } from 'vitest';
import { readSettings } from '../../settings';
import { describeDatabase } from './settings';

test('DATABASE_URL is described without its password', () => {
  const DATABASE_URL = 'postgresql://school:hid%2Fden@db:5433/therapy?password=hidden';
  const { databaseUrl } = readSettings({ DATABASE_URL });
  expect(databaseUrl).toBe(DATABASE_URL);
  expect(describeDatabase(databaseUrl)).toBe('PostgreSQL at db:5433/therapy');
});

test.each([
  'hidden',
  'mysql://school:hidden@db/therapy',
  'postgres://school:hidden@db',
  'postgres://school:hidden@db:port/therapy',
  'postgres://school:12/hidden@db/therapy',
  'postgres://school:12#hidden@db/therapy',
])('DATABASE_URL=%s is refused by name, and not quoted', (DATABASE_URL) => {
  expect(() => readSettings({ DATABASE_URL })).toThrow(/^DATABASE_URL must (?!.*hidden)/);
});
