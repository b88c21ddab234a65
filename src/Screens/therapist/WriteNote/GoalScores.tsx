import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Choices } from '../../../components/ui/form/Choices';
import { TextField } from '../../../components/ui/form/TextField';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { Stack } from '../../../components/ui/Stack';
import { Caption, Text } from '../../../components/ui/Text';
import { localDate, shortDateLabel } from '../../../components/ui/times';
import { i18n, t } from '../../../locales/messages';
import { mayBeAnother } from '../../../rules/goals';
import { MAX_ACTIVE_GOALS, type Goal } from '../../../types/children';
import type { GoalRow, NoteValues } from '../../../types/drafts';
import { MAX_SCORE, type ChartPoint } from '../../../types/notes';

const scoreOptions = () => [
  ...Array.from({ length: MAX_SCORE + 1 }, (_, value) => ({ value, label: i18n.number(value) })),
  { value: null, label: t('Not worked on') },
];

interface Props {
  form: UseFormReturn<NoteValues, unknown, NoteValues>;
  /** The child's goals as they are now. */
  goals: Goal[];
  lastScores: Map<string, ChartPoint | undefined>;
}

function LastTime({ last }: { last: ChartPoint | undefined }) {
  if (!last) return null;
  return (
    <Caption>
      {t('Last time: {score, number}, on {date}', {
        score: last.score,
        date: shortDateLabel(localDate(last.at)),
      })}
    </Caption>
  );
}

/** `seenAs` has the words under which a goal was scored before it was reworded. */
type ShownRow = GoalRow & { seenAs?: string };

/** The child's active goals in their order, with any others that the note scores or adds. */
function rowsToShow(goals: Goal[], rows: GoalRow[]): ShownRow[] {
  const ofChild = goals.flatMap((goal): ShownRow | ShownRow[] => {
    const row = rows.find(({ goalId }) => goalId === goal.id);
    const blank = { goalId: goal.id, title: goal.title, isNew: false, score: null };
    if (!row) return goal.active ? blank : [];
    if (row.isNew || !mayBeAnother(goal, row.title)) return { ...row, isNew: false };
    return row.score === null ? blank : { ...blank, seenAs: row.title };
  });
  return [...ofChild, ...rows.filter(({ goalId }) => !goals.some(({ id }) => id === goalId))];
}

export function GoalScores({ form: { control, setValue }, goals, lastScores }: Props) {
  const { append, remove } = useFieldArray({ control, name: 'goals' });
  const rows = useWatch({ control, name: 'goals' });
  const shown = rowsToShow(goals, rows);
  const activeCount =
    goals.filter((goal) => goal.active).length + shown.filter((row) => row.isNew).length;
  const indexOf = (row: GoalRow): number => rows.findIndex(({ goalId }) => goalId === row.goalId);

  function setScore({ seenAs, ...row }: ShownRow, score: number | null): void {
    const index = indexOf(row);
    if (index < 0) return append({ ...row, score }, { shouldFocus: false });
    setValue(`goals.${index}.title`, row.title);
    setValue(`goals.${index}.score`, score);
  }

  return (
    <Section title={t('Goals')} hint={t('0 is not yet begun, and 10 is achieved.')}>
      {shown.map((row) => (
        <Card key={row.goalId}>
          {row.isNew ? (
            <TextField
              key={indexOf(row)}
              control={control}
              name={`goals.${indexOf(row)}.title`}
              label={t('New goal')}
              grows
            />
          ) : (
            <Stack style={{ gap: 0 }}>
              <Text variant="strong">{row.title}</Text>
              <LastTime last={lastScores.get(row.goalId)} />
            </Stack>
          )}
          <Notice
            kind="warning"
            message={
              row.seenAs &&
              t('This read “{title}” when you scored it. Choose its score again.', {
                title: row.seenAs,
              })
            }
          />
          <Choices<number | null>
            label={
              row.title ? t('Score for {goal}', { goal: row.title }) : t('Score for the new goal')
            }
            options={scoreOptions()}
            cellWidth={48}
            selected={row.seenAs ? [] : [row.score]}
            onPress={(score) => setScore(row, score)}
          />
          {row.isNew && (
            <Button kind="quiet" label={t('Remove goal')} onPress={() => remove(indexOf(row))} />
          )}
        </Card>
      ))}
      <Button
        kind="secondary"
        icon={Plus}
        label={t('Add a goal')}
        disabledReason={
          activeCount >= MAX_ACTIVE_GOALS
            ? t(
                "A child can have up to {max, plural, one {# goal} other {# goals}} at a time. Retire one on the client's record first.",
                { max: MAX_ACTIVE_GOALS },
              )
            : undefined
        }
        onPress={() =>
          append(
            { goalId: uuid(), title: '', isNew: true, score: null },
            { focusName: `goals.${rows.length}.title` },
          )
        }
      />
    </Section>
  );
}
