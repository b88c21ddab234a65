import Plus from 'lucide-react-native/icons/plus';
import { Controller, useFieldArray, type Control, type FieldValues } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/form/Choices';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { localDate, shortDateLabel } from '../../components/wording/times';
import { MAX_ACTIVE_GOALS } from '../../types/children';
import { MAX_SCORE, type GoalScore } from '../../types/notes';
import type { NoteValues } from './noteForm';

const SCORES = [
  ...Array.from({ length: MAX_SCORE + 1 }, (_, value) => ({ value, label: String(value) })),
  { value: null, label: 'Not worked on' },
];

interface Props {
  control: Control<NoteValues, unknown, FieldValues>;
  lastScores: Map<string, GoalScore>;
}

function LastTime({ last }: { last: GoalScore | undefined }) {
  if (!last) return null;
  return (
    <Text variant="small" tone="muted">
      Last time: {last.score}, on {shortDateLabel(localDate(last.recordedAt))}
    </Text>
  );
}

export function GoalScores({ control, lastScores }: Props) {
  const { fields, append, remove } = useFieldArray({ control, name: 'goals' });

  return (
    <Section title="Goals" hint="0 is not yet begun, and 10 is achieved.">
      {fields.map((goal, index) => (
        <Card key={goal.id}>
          {goal.isNew ? (
            <TextField control={control} name={`goals.${index}.title`} label="New goal" />
          ) : (
            <Stack style={{ gap: 0 }}>
              <Text variant="strong">{goal.title}</Text>
              <LastTime last={lastScores.get(goal.goalId)} />
            </Stack>
          )}
          <Controller
            control={control}
            name={`goals.${index}.score`}
            render={({ field }) => (
              <Choices<number | null>
                label={`Score for ${goal.title || 'the new goal'}`}
                options={SCORES}
                cellWidth={48}
                selected={[field.value]}
                onPress={field.onChange}
              />
            )}
          />
          {goal.isNew && <Button kind="quiet" label="Remove goal" onPress={() => remove(index)} />}
        </Card>
      ))}
      <Button
        kind="secondary"
        icon={Plus}
        label="Add a goal"
        disabledReason={
          fields.length >= MAX_ACTIVE_GOALS
            ? `A child can have up to ${MAX_ACTIVE_GOALS} goals at a time.`
            : undefined
        }
        onPress={() =>
          append(
            { goalId: uuid(), title: '', isNew: true, score: null },
            { focusName: `goals.${fields.length}.title` },
          )
        }
      />
    </Section>
  );
}
