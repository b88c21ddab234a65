import { DAY } from '../../../src/rules/time';
import { iso } from '../../platform/clock';
import type { Db } from '../../platform/database/Db';
import { clockReadings } from '../../tables/housekeeping';

export const DOUBT_LASTS = 7 * DAY;

/**
 * The time by which things may be removed for good. A clock can be wrong, so a reading is believed
 * only once a week has followed it without the clock going back.
 */
export function trustedTime(db: Db, now: number): Promise<number> {
  return db.transaction(async (tx) => {
    await tx
      .insert(clockReadings)
      .values({ trusted: iso(0), doubted: iso(now) })
      .onConflictDoNothing();
    const last = (await tx.select().from(clockReadings).for('update'))[0]!;
    let trusted = Math.min(now, Date.parse(last.trusted));
    let doubted = Math.min(now, Date.parse(last.doubted));
    if (now - doubted >= DOUBT_LASTS) [trusted, doubted] = [doubted, now];
    await tx.update(clockReadings).set({ trusted: iso(trusted), doubted: iso(doubted) });
    return trusted;
  });
}
