import type { ReactNode } from 'react';
import { t } from '../../locales/messages';
import type { TicketSession } from '../../types/tickets';
import { SessionStatus } from '../sessions/SessionStatus';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { whenLabel } from '../ui/times';

interface Props {
  session: TicketSession;
  now: number;
  children?: ReactNode;
}

export function AboutSession({ session, now, children }: Props) {
  const { childName: child, therapistName: therapist } = session;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" tone="muted">
          {t('About this session')}
        </Text>
        <Row wrap gap="sm">
          <Text variant="strong">{whenLabel(session.startAt, now)}</Text>
          <SessionStatus session={session} now={now} />
        </Row>
        <Text>
          {child
            ? t('{child} with {therapist}', { child, therapist })
            : t('A session with {therapist}', { therapist })}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
