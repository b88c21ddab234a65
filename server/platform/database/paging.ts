import { and, asc, desc, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';
import { msg } from '../../../src/locales/messages';
import { id, instant, type Page, type pageQuery } from '../../../src/types/fields';
import { invalidField } from '../Refusal';

export const DEFAULT_LIMIT = 100;

export type PageQuery = z.output<typeof pageQuery>;

export interface List<Row> {
  /** A select with its joins, and nothing after them. */
  from: {
    where(condition?: SQL): {
      orderBy(...order: SQL[]): { limit(count: number): PromiseLike<Row[]> };
    };
  };
  where: SQL | undefined;
  /** The columns that sort it, each under the row's name for it. The last must be unique. */
  by: { [Name in keyof NoInfer<Row>]?: Column };
  descending?: boolean;
}

/** What the database accepts for each type of column, since a cursor comes from the client. */
const keyTypes: Record<string, z.ZodType> = {
  uuid: id,
  bigserial: z.int(),
  text: z.string().refine((text) => !text.includes('\0')),
  'timestamp (3) with time zone': instant.regex(/^[1-9].*Z$/),
};

const columnsOf = <Row>({ by }: List<Row>) => Object.values(by) as Column[];

/** Text sorts whatever its case. */
const sortValue = (column: Column, value: unknown = column): SQLWrapper =>
  column.getSQLType() === 'text' ? sql`lower(${value})` : sql`${value}`;

/** A cursor says which of the lists the last row that was sent came from, and holds its sort key. */
function readCursor<Row>(cursor: string, lists: List<Row>[]): [index: number, key: unknown[]] {
  const cursors = lists.map((list, index) => {
    const [first, ...others] = columnsOf(list).map((column) => keyTypes[column.getSQLType()]!);
    return z.tuple([z.literal(index), z.tuple([first!, ...others])]);
  });
  try {
    return z.union(cursors).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', msg('That page link is not valid. Load the list again.'));
  }
}

function rowsAfter<Row>(list: List<Row>, key: unknown[] | undefined, count: number) {
  const columns = columnsOf(list);
  const order = columns.map((column) => sortValue(column));
  const last = key && columns.map((column, index) => sortValue(column, key[index]));
  const follows = last && (list.descending ? sql`${order} < ${last}` : sql`${order} > ${last}`);
  return list.from
    .where(and(list.where, follows))
    .orderBy(...order.map(list.descending ? desc : asc))
    .limit(count);
}

/** One page of a list, or of several that follow each other, each in an order of its own. */
export async function readPage<Row>(
  { cursor, limit = DEFAULT_LIMIT }: PageQuery,
  ...lists: List<Row>[]
): Promise<Page<Row>> {
  const [first, key] = cursor ? readCursor(cursor, lists) : [0];
  // One row more than the page holds shows that there is another.
  const rows: { row: Row; index: number }[] = [];
  for (const [index, list] of lists.entries()) {
    if (index < first || rows.length > limit) continue;
    const part = await rowsAfter(list, index === first ? key : undefined, limit + 1 - rows.length);
    for (const row of part) rows.push({ row, index });
  }

  const items = rows.slice(0, limit).map(({ row }) => row);
  if (rows.length <= limit) return { items };
  const { row, index } = rows[limit - 1]!;
  const lastKey = Object.keys(lists[index]!.by).map((name) => row[name as keyof Row]);
  return { items, nextCursor: Buffer.from(JSON.stringify([index, lastKey])).toString('base64url') };
}
