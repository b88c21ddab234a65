import { and, eq, inArray, notExists } from 'drizzle-orm';
import type { ChildInput, Goal } from '../../../src/types/children';
import type { Tx } from '../../platform/database/openDatabase';
import { invalidField } from '../../platform/Refusal';
import { goalScores } from '../notes/schema';
import { goals } from './schema';

type GoalInput = ChildInput['goals'][number];

export const goalsOf = (tx: Tx, childId: string): Promise<Goal[]> =>
  tx.select().from(goals).where(eq(goals.childId, childId)).orderBy(goals.position);

/** `path` names the field to blame when the goal's id is already in use. */
export async function addGoal(
  tx: Tx,
  childId: string,
  goal: GoalInput,
  path: string,
): Promise<void> {
  const [added] = await tx
    .insert(goals)
    .values({ ...goal, childId })
    .onConflictDoNothing()
    .returning({ id: goals.id });
  if (!added) throw invalidField(path, 'This goal could not be saved. Remove it and add it again.');
}

/** Makes `wanted` the active goals. The others are archived if they have scores, else deleted. */
export async function replaceGoals(tx: Tx, childId: string, wanted: GoalInput[]): Promise<void> {
  const unclaimed = new Set(await goalsOf(tx, childId));
  const namedIds = new Set(wanted.map((goal) => goal.id));

  for (const [index, goal] of wanted.entries()) {
    // Without an id, the same title means the same goal, so a resend does not split its history.
    const saved = [...unclaimed].find(({ id, title }) =>
      goal.id ? id === goal.id : title === goal.title && !namedIds.has(id),
    );
    if (saved) {
      unclaimed.delete(saved);
      await tx.update(goals).set({ title: goal.title, active: true }).where(eq(goals.id, saved.id));
    } else {
      await addGoal(tx, childId, goal, `goals.${index}.title`);
    }
  }

  const droppedIds = [...unclaimed].map((goal) => goal.id);
  if (droppedIds.length === 0) return;
  const isDropped = inArray(goals.id, droppedIds);
  const itsScores = tx.select().from(goalScores).where(eq(goalScores.goalId, goals.id));
  await tx.delete(goals).where(and(isDropped, notExists(itsScores)));
  await tx.update(goals).set({ active: false }).where(isDropped);
}
