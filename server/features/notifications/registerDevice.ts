import { eq } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import type { DeviceToken } from '../../../src/types/notifications';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/Db';
import { Refusal } from '../../platform/Refusal';
import { signIns } from '../../tables/accounts';
import { deviceTokens } from '../../tables/notifications';

/** Replaces the sign-in's earlier token, and takes this one from whoever had it. */
export async function registerDevice(
  tx: Tx,
  signInId: string,
  device: DeviceToken,
  now: number,
): Promise<void> {
  const [signIn] = await tx
    .select({ id: signIns.id })
    .from(signIns)
    .where(eq(signIns.id, signInId))
    .for('no key update');
  if (!signIn) throw new Refusal('unauthenticated', msg('Please sign in again.'));

  const row = { ...device, signInId, updatedAt: iso(now) };
  await tx.delete(deviceTokens).where(eq(deviceTokens.signInId, signInId));
  await tx
    .insert(deviceTokens)
    .values(row)
    .onConflictDoUpdate({ target: deviceTokens.token, set: row });
}
