import { and, lte } from 'drizzle-orm';
import { iso } from '../../platform/clock';
import type { Db } from '../../platform/database/openDatabase';
import { attempts, codeRequests, emailCodes, oneTimeLinks, signIns, tokenPairs } from './schema';

export async function removeExpired(db: Db, now: number): Promise<void> {
  const time = iso(now);
  for (const table of [signIns, oneTimeLinks, attempts, codeRequests, emailCodes]) {
    await db.delete(table).where(lte(table.expiresAt, time));
  }
  await db
    .delete(tokenPairs)
    .where(and(lte(tokenPairs.accessExpiresAt, time), lte(tokenPairs.refreshExpiresAt, time)));
}
