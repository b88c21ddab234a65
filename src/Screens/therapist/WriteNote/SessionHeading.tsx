import { Row, Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Tile } from '../../../components/ui/Tile';
import { therapyLooks } from '../../../components/therapists/therapies';
import { whenLabel } from '../../../components/ui/times';
import { useNow } from '../../../store/hooks';
import type { Booking } from '../../../types/bookings';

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
