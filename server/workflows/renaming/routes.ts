import { accountRoutes, type User } from '../../../src/types/accounts';
import { changeUser, lockUser } from '../../features/accounts/users';
import { defineFeature } from '../../features/Feature';
import { therapistRenamed } from '../../features/therapists/ownProfile';
import type { Tx } from '../../platform/database/Db';

/** A therapist's badge vouches for them by name, so a new name reaches beyond the account. */
async function changeName(tx: Tx, id: string, displayName: string, now: number): Promise<User> {
  const user = await lockUser(tx, id);
  if (user.displayName === displayName) return user;
  if (user.role === 'therapist') await therapistRenamed(tx, id, now);
  return changeUser(tx, id, { displayName });
}

export const renamingWorkflow = defineFeature({}, ({ db, clock, serve }) => {
  serve(accountRoutes.changeName, ({ caller, body }) =>
    db.transaction((tx) => changeName(tx, caller.id, body.displayName, clock())),
  );
});
