import { listLabel, t } from '../../locales/messages';
import type { Child } from '../../types/children';
import { Avatar } from '../ui/Avatar';
import { Fact } from '../ui/Fact';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ageLabel } from '../ui/times';

export function ChildFacts({ child, now }: { child: Child; now: number }) {
  const goals = child.goals.filter((goal) => goal.active).map((goal) => goal.title);
  return (
    <>
      <Row>
        <Avatar name={child.name} photoUrl={child.photoUrl} />
        <Stack grow style={{ gap: 0 }}>
          <Text variant="heading">{child.name}</Text>
          <Text tone="muted">{ageLabel(child.dateOfBirth, now)}</Text>
        </Stack>
      </Row>
      <Fact label={t('Conditions')} value={listLabel(child.conditions)} />
      <Fact label={t('From the family')} value={child.notes} />
      <Fact label={t('Goals')} value={goals.join('\n')} />
    </>
  );
}
