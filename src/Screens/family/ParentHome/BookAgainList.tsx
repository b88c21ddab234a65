import { Card } from '../../../components/ui/Card';
import { Row, Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useNarrow } from '../../../components/ui/theme';
import { Tile } from '../../../components/ui/Tile';
import { therapyLooks, therapyName } from '../../../components/therapists/therapies';
import type { Booking } from '../../../types/bookings';
import { BookAgainButton } from '../../../components/sessions/BookAgainButton';

export function BookAgainList({ sessions }: { sessions: Booking[] }) {
  const narrow = useNarrow();
  return sessions.map((session) => (
    <Card key={session.id} actions={<BookAgainButton booking={session} />}>
      <Row>
        {!narrow && <Tile {...therapyLooks[session.therapyType]} />}
        <Stack grow style={{ gap: 2 }}>
          <Text variant="strong">Nothing booked for {session.childName}</Text>
          <Text variant="small" tone="muted">
            {therapyName(session.therapyType)} with {session.therapistName}
          </Text>
        </Stack>
      </Row>
    </Card>
  ));
}
