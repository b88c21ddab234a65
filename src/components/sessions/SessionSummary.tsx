import type { ReactNode } from 'react';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { SessionStatus } from './SessionStatus';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useNarrow } from '../ui/theme';
import { Tile } from '../ui/Tile';
import { attendanceLabel, outcomeLabel } from '../outcomes/attendance';
import { therapyLooks, therapyName } from '../therapists/therapies';
import { localDate, longDateLabel, otherZoneLabel, timeLabel } from '../ui/times';
import { useUser } from '../../store/hooks';
import type { Booking } from '../../types/bookings';
import { NoteDueTag } from './NoteDueTag';

function cancelledBy(booking: Booking): string | undefined {
  if (booking.status !== 'cancelled') return undefined;
  if (booking.cancelledBy === booking.parentId) return booking.parentName;
  return booking.cancelledBy === booking.therapistId ? booking.therapistName : 'The school';
}

interface Props {
  booking: Booking;
  now: number;
  actions?: ReactNode;
}

export function SessionSummary({ booking, now, actions }: Props) {
  const isTherapist = useUser()?.role === 'therapist';
  const narrow = useNarrow();
  return (
    <Card actions={actions}>
      <Row>
        {!narrow && <Tile {...therapyLooks[booking.therapyType]} size={64} />}
        <Stack grow style={{ gap: 2 }}>
          <Text variant="heading">{longDateLabel(localDate(booking.startAt), now)}</Text>
          <Text>
            {timeLabel(booking.startAt)} to {timeLabel(booking.endAt)}
          </Text>
          <Row wrap gap="xs">
            <SessionStatus session={booking} now={now} />
            <NoteDueTag session={booking} now={now} />
          </Row>
        </Stack>
      </Row>
      <Fact label="Child" value={booking.childName ?? 'Deleted profile'} />
      <Fact label="Parent" value={isTherapist ? booking.parentName : undefined} />
      <Fact label={therapyName(booking.therapyType)} value={`With ${booking.therapistName}`} />
      <Fact
        label={isTherapist ? 'In your weekly hours' : "The therapist's time"}
        value={otherZoneLabel(booking.startAt, booking.therapistTimezone)}
      />
      <Fact label="Video call" value={attendanceLabel(booking, now)} />
      <Fact
        label={booking.status === 'cancelled' ? 'Recorded as' : 'Outcome'}
        value={outcomeLabel(booking)}
      />
      <Fact label="Cancelled by" value={cancelledBy(booking)} />
    </Card>
  );
}
