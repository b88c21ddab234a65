import { useNavigator } from '../../../components/navigation/useNavigator';
import { Card } from '../../../components/ui/Card';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Row, Stack } from '../../../components/ui/Stack';
import { Caption, Text } from '../../../components/ui/Text';
import { dayLabel, timeLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import type { Booking } from '../../../types/bookings';

/** A coming day, with a line for each of its sessions. */
export function DayCard({
  date,
  sessions,
  now,
}: {
  date: string;
  sessions: Booking[];
  now: number;
}) {
  const navigator = useNavigator();
  return (
    <Card>
      <Stack style={{ gap: 0 }}>
        <Row wrap gap="sm" style={{ justifyContent: 'space-between', rowGap: 0 }}>
          <Text variant="heading" aria-level={3}>
            {dayLabel(date, now)}
          </Text>
          <Caption>
            {t('{count, plural, one {# session} other {# sessions}}', { count: sessions.length })}
          </Caption>
        </Row>
        {sessions.map(({ id, startAt, childName }) => (
          <LinkRow key={id} onPress={() => navigator.navigate('SessionDetail', { id })}>
            <Row wrap gap="sm" style={{ rowGap: 0 }}>
              <Text variant="strong" style={{ minWidth: 84 }}>
                {timeLabel(startAt)}
              </Text>
              <Text>{childName}</Text>
            </Row>
          </LinkRow>
        ))}
      </Stack>
    </Card>
  );
}
