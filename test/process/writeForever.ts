import { writeSync } from 'node:fs';
import { openEmbedded } from '../../server/platform/database/openEmbedded';

// Commits pairs of rows as fast as it can, and prints each number once it is acknowledged.
const { client } = await openEmbedded(process.argv[2]);
await client.exec('create table if not exists pairs (n int)');
const { rows } = await client.query('select coalesce(max(n), 0) as last from pairs');
for (let n = rows[0].last + 1, count = 1; ; n++, count++) {
  await client.transaction(async (tx) => {
    await tx.query('insert into pairs values ($1)', [n]);
    await tx.query('insert into pairs values ($1)', [n]);
  });
  writeSync(1, `saved ${n}, write ${count}\n`);
}
