import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { therapyLooks } from '../../components/wording/therapies';
import { whenLabel } from '../../components/wording/times';
import { useNow } from '../../store/hooks';
import type { Booking } from '../../types/bookings';

export function SessionHeading({ booking }: { booking: Booking }) {
  const now = useNow();
  return (
    <Row>
      <Tile {...therapyLooks[booking.therapyType]} />
      <Stack grow style={{ gap: 0 }}>
        <Text variant="heading">{booking.childName}</Text>
        <Text tone="muted">{whenLabel(booking.startAt, now)}</Text>
      </Stack>
    </Row>
  );
}
