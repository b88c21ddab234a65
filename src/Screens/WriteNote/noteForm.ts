import * as z from 'zod';
import { goalTitle, type Goal } from '../../types/children';
import { noteInput, type NoteInput, type SessionNote } from '../../types/notes';

export const noteForm = noteInput
  .pick({ summary: true, homeActivities: true })
  .extend({
    goals: z.array(
      z.object({
        goalId: z.string(),
        title: goalTitle,
        isNew: z.boolean(),
        score: z.number().nullable(),
      }),
    ),
  })
  .transform(({ goals, ...texts }): NoteInput => ({
    ...texts,
    scores: goals.map(({ goalId, score }) => ({ goalId, score })),
    newGoals: goals
      .filter((goal) => goal.isNew)
      .map(({ goalId, title }) => ({ id: goalId, title })),
  }));

export type NoteValues = z.input<typeof noteForm>;

/** The goals to score are those that the note already scores, and the child's active ones. */
export function toNoteValues(goals: Goal[], note: SessionNote | undefined): NoteValues {
  const rows = new Map<string, { title: string; score: number | null }>();
  for (const { id, title, active } of goals) if (active) rows.set(id, { title, score: null });
  for (const { goalId, goalTitle: title, score } of note?.scores ?? []) {
    rows.set(goalId, { title, score });
  }
  return {
    summary: note?.summary ?? '',
    homeActivities: note?.homeActivities ?? '',
    goals: [...rows].map(([goalId, row]) => ({ goalId, isNew: false, ...row })),
  };
}
