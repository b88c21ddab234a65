import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import * as z from 'zod';
import { contract } from '../../server/app';
import { successStatus } from '../../server/features/serve';
import { anyoneSignedIn, type Route } from '../../src/types/route';

export const API_PAGE = fileURLToPath(new URL('../../docs/api.md', import.meta.url));

const TABLE = /^\| Route .*\n(\|.*\n)+/m;

function callersOf({ access }: Route): string {
  if (access === 'public') return access;
  return anyoneSignedIn.every((each) => access.includes(each)) ? 'signed in' : access.join(', ');
}

function inputOf({ body, query }: Route): string {
  const input = body ?? query ?? z.object({});
  const { properties = {}, required = [] } = z.toJSONSchema(input, { io: 'input' });
  return Object.keys(properties)
    .map((name) => `\`${name}${required.includes(name) ? '' : '?'}\``)
    .join(', ');
}

/** The text of `docs/api.md`, with its table of routes written afresh from the contract. */
export async function withRouteTable(page: string): Promise<string> {
  if (!TABLE.test(page)) throw new Error(`${API_PAGE} has no table that begins with "Route".`);
  const rows = Object.values(contract)
    .flatMap((routes) => Object.values(routes))
    .map((route) => [
      `\`${route.method} ${route.path}\``,
      callersOf(route),
      inputOf(route),
      successStatus(route),
      route.summary,
    ]);
  const heads = ['Route', 'Caller', 'Input', 'Status', 'Purpose'];
  const table = [heads, heads.map(() => '-'), ...rows].map((row) => `| ${row.join(' | ')} |\n`);
  const options = { ...(await resolveConfig(API_PAGE)), filepath: API_PAGE };
  return format(
    page.replace(TABLE, () => table.join('')),
    options,
  );
}
