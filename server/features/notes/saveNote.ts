import { randomUUID } from 'node:crypto';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import { canWriteNote, THERAPIST_ACCESS_AFTER } from '../../../src/rules/sessions';
import { GOAL_LIMIT_HINT, MAX_ACTIVE_GOALS } from '../../../src/types/children';
import type { NoteInput, SessionNote } from '../../../src/types/notes';
import type { Caller } from '../../platform/access';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/openDatabase';
import { enforce, invalidField, notFound, Refusal } from '../../platform/Refusal';
import { bookingFor, lockBooking } from '../bookings/records';
import { bookings } from '../bookings/schema';
import { addGoal, goalsOf } from '../children/goals';
import { lockChild } from '../children/records';
import { notePosted } from '../notifications/sessionEvents';
import { noteFor } from './records';
import { goalScores, sessionNotes } from './schema';

/** Returns the ids of all the child's goals, the new ones included. */
async function addNewGoals(tx: Tx, childId: string, input: NoteInput): Promise<Set<string>> {
  const saved = await goalsOf(tx, childId);
  const ids = new Set(saved.map((goal) => goal.id));
  let active = saved.filter((goal) => goal.active).length;
  for (const [index, goal] of input.newGoals.entries()) {
    if (ids.has(goal.id)) continue;
    const path = `newGoals.${index}.title`;
    if (++active > MAX_ACTIVE_GOALS) throw invalidField(path, GOAL_LIMIT_HINT);
    await addGoal(tx, childId, goal, path);
    ids.add(goal.id);
  }
  return ids;
}

function scoresByGoal(input: NoteInput, goalIds: Set<string>): Map<string, number> {
  const scores = new Map<string, number>();
  for (const [index, { goalId, score }] of input.scores.entries()) {
    if (score === null) continue;
    const path = `scores.${index}.score`;
    if (!goalIds.has(goalId)) {
      throw invalidField(path, "This goal is no longer on the child's profile. Clear its score.");
    }
    if (scores.has(goalId)) throw invalidField(path, 'Give each goal one score.');
    scores.set(goalId, score);
  }
  return scores;
}

/** Returns whether any score changed. */
async function replaceScores(
  tx: Tx,
  noteId: string,
  scores: Map<string, number>,
): Promise<boolean> {
  const removed = await tx
    .delete(goalScores)
    .where(and(eq(goalScores.noteId, noteId), notInArray(goalScores.goalId, [...scores.keys()])))
    .returning();
  if (scores.size === 0) return removed.length > 0;
  const written = await tx
    .insert(goalScores)
    .values([...scores].map(([goalId, score]) => ({ noteId, goalId, score })))
    .onConflictDoUpdate({
      target: [goalScores.noteId, goalScores.goalId],
      set: { score: sql`excluded.score` },
      setWhere: sql`${goalScores.score} <> excluded.score`,
    })
    .returning();
  return removed.length + written.length > 0;
}

export async function saveNote(
  tx: Tx,
  caller: Caller,
  bookingId: string,
  input: NoteInput,
  now: number,
): Promise<SessionNote> {
  const booking = await bookingFor(tx, caller, bookingId);
  enforce(canWriteNote(booking, now));
  if (now >= Date.parse(booking.endAt) + THERAPIST_ACCESS_AFTER) {
    throw new Refusal('not_allowed', 'A note can be written up to 90 days after its session.');
  }
  if (!booking.childId) throw notFound('child');
  await lockChild(tx, caller, booking.childId, now);
  // Judged again under the lock, which may only be taken after the child's.
  enforce(canWriteNote(await lockBooking(tx, caller, bookingId), now));

  const scores = scoresByGoal(input, await addNewGoals(tx, booking.childId, input));
  const { summary, homeActivities } = input;
  const thisNote = eq(sessionNotes.bookingId, bookingId);
  const [saved] = await tx.select().from(sessionNotes).where(thisNote);

  if (saved) {
    const scoresChanged = await replaceScores(tx, saved.id, scores);
    if (scoresChanged || saved.summary !== summary || saved.homeActivities !== homeActivities) {
      const edit = { summary, homeActivities, editedAt: iso(now) };
      await tx.update(sessionNotes).set(edit).where(thisNote);
    }
  } else {
    const id = randomUUID();
    await tx
      .insert(sessionNotes)
      .values({ id, bookingId, summary, homeActivities, createdAt: iso(now) });
    await replaceScores(tx, id, scores);
    await tx.update(bookings).set({ status: 'completed' }).where(eq(bookings.id, bookingId));
    await notePosted(tx, booking, now);
  }
  return noteFor(tx, caller, bookingId, now);
}
