import { openEmbedded } from '../../server/platform/database/pglite/openEmbedded';

// Runs the given statements on one connection to a data folder, and then dies as by `kill -9`.
const [dataDir, ...statements] = process.argv.slice(2);
const { pool } = await openEmbedded(dataDir);
const connection = await pool.connect();
for (const statement of statements) await connection.query(statement);
process.kill(process.pid, 'SIGKILL');
