import type { Route } from '../../src/types/route';
import type { Client, Sender } from './client';

/** Every item of a list, fetched two at a time. */
export async function walkPages(
  client: Client,
  as: Sender,
  route: Route,
  filters: object = {},
): Promise<any[]> {
  const items = [];
  let cursor: string | undefined;
  do {
    const { body } = await client.send(as, route, { query: { ...filters, limit: 2, cursor } });
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
