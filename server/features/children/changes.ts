import { and, eq, lte, ne, or } from 'drizzle-orm';
import { checkBirthDate } from '../../../src/rules/birthDate';
import {
  MAX_CHILDREN,
  type Child,
  type ChildInput,
  type childRoutes,
} from '../../../src/types/children';
import type { ParsedInput } from '../../../src/types/route';
import type { Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/openDatabase';
import { invalidField, Refusal } from '../../platform/Refusal';
import { users } from '../accounts/schema';
import { cancelComing } from '../bookings/cancel';
import { bookings } from '../bookings/schema';
import { files } from '../files/schema';
import { replaceGoals } from './goals';
import { childFor, lockChild } from './records';
import { children } from './schema';

function enforceBirthDate(dateOfBirth: string, now: number): void {
  const verdict = checkBirthDate(dateOfBirth, now);
  if (!verdict.allowed) throw invalidField('dateOfBirth', verdict.reason);
}

export async function addChild(
  tx: Tx,
  caller: Caller,
  { id, ...details }: ParsedInput<typeof childRoutes.addChild>['body'],
  now: number,
): Promise<Child> {
  // A parent's additions take turns, so that neither the limit nor a resend can be raced.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, caller.id)).for('no key update');
  const siblings = await tx
    .select({ id: children.id })
    .from(children)
    .where(eq(children.parentId, caller.id));
  const isResent = siblings.some((sibling) => sibling.id === id);
  if (id && isResent) return editChild(tx, caller, id, details, now);

  const { goals = [], ...profile } = details;
  enforceBirthDate(profile.dateOfBirth, now);
  if (siblings.length >= MAX_CHILDREN) {
    throw new Refusal('not_allowed', `An account can hold up to ${MAX_CHILDREN} children.`);
  }
  const [added] = await tx
    .insert(children)
    .values({ ...profile, id, parentId: caller.id })
    .onConflictDoNothing()
    .returning({ id: children.id });
  if (!added) throw new Refusal('conflict', 'That id is already in use. Start a new profile.');
  await replaceGoals(tx, added.id, goals);
  return childFor(tx, caller, added.id, now);
}

export async function editChild(
  tx: Tx,
  caller: Caller,
  id: string,
  { goals, ...profile }: Partial<ChildInput>,
  now: number,
): Promise<Child> {
  const saved = await lockChild(tx, caller, id, now);
  const { dateOfBirth = saved.dateOfBirth } = profile;
  // Only a changed date is checked, so that a pupil who has turned 18 can still be edited.
  if (dateOfBirth !== saved.dateOfBirth) enforceBirthDate(dateOfBirth, now);
  await tx
    .update(children)
    .set({ ...profile, dateOfBirth })
    .where(eq(children.id, id));
  if (goals) await replaceGoals(tx, id, goals);
  return childFor(tx, caller, id, now);
}

/**
 * Coming sessions stay, cancelled and without the child, so that their therapists see the change.
 * Returns the stored objects that were the child's.
 */
export async function deleteChild(
  tx: Tx,
  caller: Caller,
  id: string,
  now: number,
): Promise<(string | null)[]> {
  const { photoId } = await lockChild(tx, caller, id, now);
  const theirs = eq(bookings.childId, id);
  await cancelComing(tx, theirs, caller.id, now);
  const isHistory = or(lte(bookings.endAt, iso(now)), ne(bookings.status, 'cancelled'));
  await tx.delete(bookings).where(and(theirs, isHistory));
  const removed = await tx
    .delete(files)
    .where(eq(files.childId, id))
    .returning({ objectId: files.objectId });
  await tx.delete(children).where(eq(children.id, id));
  return [photoId, ...removed.map((file) => file.objectId)];
}
