import { useState } from 'react';
import { View } from 'react-native';
import type { Goal } from '../../types/children';
import { MAX_SCORE, type GoalScore } from '../../types/notes';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { localDate, shortDateLabel } from '../wording/times';
import { ScoreLine } from './ScoreLine';

const dateOf = (score: GoalScore): string => shortDateLabel(localDate(score.recordedAt));
const valueOf = (score: GoalScore): string => `${dateOf(score)}: ${score.score} of ${MAX_SCORE}`;

function trend(first: GoalScore, latest: GoalScore): string {
  if (first === latest) return `First score, on ${dateOf(first)}`;
  const change = latest.score - first.score;
  const direction = change > 0 ? `Up ${change}` : `Down ${-change}`;
  return `${change ? direction : 'Level'} since ${dateOf(first)}`;
}

/** `scores` are this goal's, oldest first. */
export function GoalChart({ goal, scores }: { goal: Goal; scores: GoalScore[] }) {
  const [listed, setListed] = useState(false);
  const first = scores[0];
  const latest = scores.at(-1);

  return (
    <Card>
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <Stack style={{ gap: 2, flexGrow: 1, flexShrink: 1, flexBasis: 170 }}>
          <Text variant="strong">{goal.title}</Text>
          <Text variant="small" tone="muted">
            {first && latest ? trend(first, latest) : 'No scores yet'}
          </Text>
          {!goal.active && <Tag label="Earlier goal" tint="sand" />}
        </Stack>
        {latest && <Tag label={`${latest.score} of ${MAX_SCORE}`} tint="plum" />}
      </Row>
      {first && latest && (
        <View accessible role="img" aria-label={`${goal.title}. ${scores.map(valueOf).join('. ')}`}>
          <ScoreLine scores={scores} />
        </View>
      )}
      {first && latest && first !== latest && (
        <Row gap="xs" style={{ justifyContent: 'space-between', marginVertical: -12 }}>
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1} style={{ marginLeft: 24 }}>
            {dateOf(first)}
          </Text>
          <Button
            kind="quiet"
            label={listed ? 'Hide scores' : 'List scores'}
            onPress={() => setListed(!listed)}
          />
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1}>
            {dateOf(latest)}
          </Text>
        </Row>
      )}
      {listed && <Text variant="small">{scores.map(valueOf).join('\n')}</Text>}
    </Card>
  );
}
