import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { newDatabase } from '../../../test/servers/newDatabase';
import { blobs } from '../../tables/blobs';
import { instantAt } from './columns';
import { openDatabase } from './openDatabase';
import { prepareChange, prepareSelect, type Given } from './prepare';

const { db, close } = await openDatabase({ databaseUrl: await newDatabase() });
afterAll(close);

const store = prepareChange((db, { id, now }: Given<{ id: string; now: number }>) =>
  db.insert(blobs).values({ id, heldUntil: instantAt(now, 500).getSQL() }),
);
const read = prepareSelect((db, { id }: Given<{ id: string }>) =>
  db.select().from(blobs).where(eq(blobs.id, id)),
);

test('each run has its own values, and gives the rows that Drizzle would', async () => {
  const [first, second] = [randomUUID(), randomUUID()];
  expect((await store(db, { id: first, now: 2000 })).rowCount).toBe(1);
  await db.insert(blobs).values({ id: second });
  expect(await read(db, { id: first })).toEqual([
    { id: first, heldUntil: '1970-01-01T00:00:01.500Z' },
  ]);
  expect(await read(db, { id: second })).toEqual([{ id: second, heldUntil: null }]);
});

test('a run in a transaction is part of it', async () => {
  const id = randomUUID();
  const undone = db.transaction(async (tx) => {
    await store(tx, { id, now: 0 });
    expect(await read(tx, { id })).toHaveLength(1);
    tx.rollback();
  });
  await expect(undone).rejects.toThrow('Rollback');
  expect(await read(db, { id })).toEqual([]);
});

test('a list of texts comes back as it was given', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a ,{}"\\é\n', 'NULL') });
  await fc.assert(
    fc.asyncProperty(fc.array(text), async (list) => {
      const { rows } = await db.execute(sql`select ${sql.param(list)}::text[] as list`);
      expect(rows).toEqual([{ list }]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
