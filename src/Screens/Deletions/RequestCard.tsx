import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { daysLeftLabel, dueDateLabel } from '../../components/wording/deletion';
import { daysLeft } from '../../rules/deletion';
import type { User } from '../../types/accounts';

const URGENT_DAYS = 7;

interface Props {
  user: User;
  now: number;
  busy: boolean;
  onComplete: () => void;
}

export function RequestCard({ user, now, busy, onComplete }: Props) {
  const requestedAt = user.deletionRequestedAt;
  if (!requestedAt) return null;

  return (
    <Card
      actions={
        <Button
          kind="danger"
          label="Complete deletion"
          accessibilityLabel={`Complete deletion for ${user.displayName}`}
          busy={busy}
          onPress={onComplete}
        />
      }
    >
      <Row>
        <Avatar name={user.displayName} />
        <Stack grow style={{ gap: 0 }}>
          <Text variant="heading">{user.displayName}</Text>
          <Text tone="muted">{user.email}</Text>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        <Tag
          label={daysLeftLabel(requestedAt, now)}
          tint={daysLeft(requestedAt, now) > URGENT_DAYS ? 'sand' : 'coral'}
        />
        <Text variant="small" tone="muted">
          {user.role === 'parent' ? 'Parent' : 'Therapist'} · due {dueDateLabel(requestedAt, now)}
        </Text>
      </Row>
    </Card>
  );
}
