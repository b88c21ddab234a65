// Serves the school for one Jest file. Jest's phone environment cannot load the database itself.
import { sql } from 'drizzle-orm';
import { createBuilders } from '../support/builders';
import { createClient } from '../support/client';
import { MONDAY_MORNING, startSchool } from '../support/school';

const school = await startSchool();
const { app, db, clock } = school;
const origin = await school.listen();

const commands = {
  ...school,
  now: clock.now,
  setTime: clock.set,
  advance: clock.advance,
  /** Emptying the tables is far quicker than starting another database. */
  async reset() {
    await db.execute(sql`do $$ begin execute (
      select 'truncate ' || string_agg(quote_ident(tablename), ', ') || ' restart identity'
      from pg_tables where schemaname = 'public'
    ); end $$`);
    clock.set(MONDAY_MORNING);
    const client = createClient(app, db, clock.now);
    Object.assign(commands, client, createBuilders(client, db, clock.now));
    return origin;
  },
};

process.on('message', async ({ id, name, args }) => {
  try {
    process.send!({ id, result: await commands[name](...args) });
  } catch (error) {
    process.send!({ id, error: String(error) });
  }
});
process.on('disconnect', () => process.exit());
process.send!({ ready: true });
