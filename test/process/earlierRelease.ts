import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { migrateTo } from '../../server/platform/database/migrate';
import { dbOn } from '../../server/platform/database/openDatabase';
import { clusterPath, openEmbedded } from '../../server/platform/database/pglite/openEmbedded';

const SCHEMA_OF_0_6_1 = 8;

/** Makes a data folder as release 0.6.1 did, with its schema and PostgreSQL's default log. */
export async function asEarlierRelease(dataDir: string, statements: string[]): Promise<void> {
  const { pool, close } = await openEmbedded(dataDir);
  await dbOn(pool).transaction((tx) => migrateTo(tx, SCHEMA_OF_0_6_1));
  await close();
  const pglite = await PGlite.create(clusterPath(dataDir), { extensions: { btree_gist, pg_trgm } });
  for (const statement of statements) await pglite.exec(statement);
  await pglite.close();
}
