import { t } from '../locales/messages';
import type { GoalRow, NoteValues } from '../types/drafts';
import { MAX_SCORE, type NoteInput, type NoteVersion } from '../types/notes';
import type { Parts, Revised, Shape } from '../types/revisions';
import { prosePart, valuesUnder } from './merge';

/** A note that does not exist yet. */
export const NO_NOTE: Revised<NoteValues> = {
  revision: 0,
  values: { summary: '', homeActivities: '', goals: [] },
};

export const revisedNote = ({
  revision,
  summary,
  homeActivities,
  scores,
}: Omit<NoteVersion, 'savedAt'>): Revised<NoteValues> => ({
  revision,
  values: {
    summary,
    homeActivities,
    goals: scores.map(({ goalId, goalTitle, score }) => ({
      goalId,
      title: goalTitle,
      isNew: false,
      score,
    })),
  },
});

/** Its `scores` are in the order of `goals`. */
export const toNoteInput = ({ goals, ...texts }: NoteValues): NoteInput => ({
  ...texts,
  scores: goals.map(({ goalId, title, score }) => ({ goalId, goalTitle: title, score })),
  newGoals: goals.filter((goal) => goal.isNew).map(({ goalId, title }) => ({ id: goalId, title })),
});

/** Which of `goals` a field of the request is about, if any. */
export function goalAt({ goals }: NoteValues, path: string): GoalRow | undefined {
  const [list, index] = path.split('.');
  if (list === 'scores') return goals[Number(index)];
  return list === 'newGoals' ? goals.filter((goal) => goal.isNew)[Number(index)] : undefined;
}

export const noteShape: Shape<NoteValues> = {
  split({ summary, homeActivities, goals }) {
    const parts: Parts = {
      summary: prosePart(t('Session summary'), summary),
      homeActivities: prosePart(t('Home activities'), homeActivities),
    };
    for (const row of goals) {
      const { goalId, title, score } = row;
      if (row.isNew)
        parts[`new:${goalId}`] = { label: t('New goal'), text: title.trim(), value: row };
      if (score !== null)
        parts[`score:${goalId}`] = {
          label: title,
          text: t('{score, number} of {max, number}', { score, max: MAX_SCORE }),
          value: row,
        };
    }
    return parts;
  },
  join(parts) {
    const rows = new Map<string, GoalRow>();
    for (const row of valuesUnder<GoalRow>(parts, 'new:'))
      rows.set(row.goalId, { ...row, score: null });
    for (const row of valuesUnder<GoalRow>(parts, 'score:')) {
      rows.set(row.goalId, { ...row, ...rows.get(row.goalId), score: row.score });
    }
    return {
      summary: parts.summary?.value as string,
      homeActivities: parts.homeActivities?.value as string,
      goals: [...rows.values()],
    };
  },
};
