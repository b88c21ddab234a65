import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { API_PAGE, withRouteTable } from './withRouteTable';

const page = readFileSync(API_PAGE, 'utf8');

test('the table of routes is up to date; `npm run docs:api` writes it', async () => {
  expect(page).toBe(await withRouteTable(page));
});

test('a route that the table lacks is put back', async () => {
  const stale = page.replace(/^\| `POST \/auth\/refresh`.*\n/m, '');
  const row = /`POST \/auth\/refresh` +\| public +\| `refreshToken`, `userId\?` +\| 200 /;

  expect(stale).not.toMatch(row);
  expect(await withRouteTable(stale)).toMatch(row);
});
