import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../locales/messages';
import { DAY } from '../../rules/time';
import type { Goal } from '../../types/children';
import { MAX_SCORE, type ChartPoint } from '../../types/notes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { localDate, shortDateLabel } from '../ui/times';
import { ScoreLine } from './ScoreLine';

const dateOf = ({ at }: ChartPoint, now: number): string => {
  const date = localDate(at);
  // A chart can span years.
  return now - Date.parse(at) < 300 * DAY
    ? shortDateLabel(date)
    : `${shortDateLabel(date)} ${date.slice(0, 4)}`;
};
/** A screen reader is told the latest. "List scores" has them all. */
const MOST_SPOKEN = 25;

function trend(first: ChartPoint, latest: ChartPoint, now: number): string {
  if (first === latest) return `First score, on ${dateOf(first, now)}`;
  const change = latest.score - first.score;
  const direction = change > 0 ? `Up ${change}` : `Down ${-change}`;
  return `${change ? direction : 'Level'} since ${dateOf(first, now)}`;
}

interface Props {
  goal: Goal;
  /** This goal's, oldest first. */
  scores: ChartPoint[];
  now: number;
  /** Stands beside the goal's words. */
  action?: ReactNode;
}

export function GoalChart({ goal, scores, now, action }: Props) {
  const valueOf = (point: ChartPoint): string =>
    `${dateOf(point, now)}: ${point.score} of ${MAX_SCORE}`;
  const [listed, setListed] = useState(false);
  const first = scores[0];
  const latest = scores.at(-1);

  return (
    <Card>
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <Stack style={{ gap: 2, flexGrow: 1, flexShrink: 1, flexBasis: 170 }}>
          <Text variant="strong">{goal.title}</Text>
          <Text variant="small" tone="muted">
            {first && latest ? trend(first, latest, now) : t('No scores yet')}
          </Text>
          {!goal.active && <Tag label={t('Earlier goal')} tint="sand" />}
        </Stack>
        {latest && <Tag label={`${latest.score} of ${MAX_SCORE}`} tint="plum" />}
        {action && <View style={{ margin: -space.sm }}>{action}</View>}
      </Row>
      {first && latest && (
        <View
          accessible
          role="img"
          aria-label={`${goal.title}. ${scores.slice(-MOST_SPOKEN).map(valueOf).join('. ')}`}
        >
          <ScoreLine scores={scores} />
        </View>
      )}
      {first && latest && first !== latest && (
        <Row gap="xs" style={{ justifyContent: 'space-between', marginVertical: -12 }}>
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1} style={{ marginLeft: 24 }}>
            {dateOf(first, now)}
          </Text>
          <Button
            kind="quiet"
            label={listed ? t('Hide scores') : t('List scores')}
            onPress={() => setListed(!listed)}
          />
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1}>
            {dateOf(latest, now)}
          </Text>
        </Row>
      )}
      {listed && <Text variant="small">{scores.map(valueOf).join('\n')}</Text>}
    </Card>
  );
}
