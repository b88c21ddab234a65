import type { User } from '../../../src/types/accounts';
import type { Tx } from '../../platform/database/openDatabase';
import { therapistRenamed } from '../therapists/ownProfile';
import { changeUser, lockUser } from './users';

export async function changeName(
  tx: Tx,
  id: string,
  displayName: string,
  now: number,
): Promise<User> {
  const user = await lockUser(tx, id);
  if (user.displayName === displayName) return user;
  if (user.role === 'therapist') await therapistRenamed(tx, id, now);
  return changeUser(tx, id, { displayName });
}
