import { writeSync } from 'node:fs';
import { openEmbedded } from '../../server/platform/database/pglite/openEmbedded';

// Commits pairs of rows as fast as it can, and prints each number once it is acknowledged.
const { pool } = await openEmbedded(process.argv[2]);
await pool.query('create table if not exists pairs (n int)');
const { rows } = await pool.query('select coalesce(max(n), 0) as last from pairs');
const connection = await pool.connect();
for (let n = rows[0].last + 1, count = 1; ; n++, count++) {
  await connection.query('begin');
  await connection.query('insert into pairs values ($1)', [n]);
  await connection.query('insert into pairs values ($1)', [n]);
  await connection.query('commit');
  writeSync(1, `saved ${n}, write ${count}\n`);
}
