import { pgTable } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { instant } from './columns';

const { at } = pgTable('moments', { at: instant() });

test.each([
  ['2027-03-01 08:00:00+00', '2027-03-01T08:00:00.000Z'],
  ['2027-03-01 08:00:00.5+00', '2027-03-01T08:00:00.500Z'],
  ['2027-03-01 08:00:00.012+00', '2027-03-01T08:00:00.012Z'],
  ['2027-03-01 08:00:00.123456+00', '2027-03-01T08:00:00.123Z'],
  ['2027-03-01 13:45:00+05:45', '2027-03-01T08:00:00.000Z'],
])('%s is read as %s', (printed, iso) => {
  expect(at.mapFromDriverValue(printed)).toBe(iso);
});
