import { Card } from '../../components/Card';
import { allItems } from '../../components/List';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { therapyLooks, therapyName } from '../../components/wording/therapies';
import { DAY } from '../../rules/time';
import { PAST_SESSIONS, useBookingsInfiniteQuery } from '../../store/bookings';
import type { Booking } from '../../types/bookings';
import { BookAgainButton } from '../shared/BookAgainButton';

/** Long enough to bridge an illness or a holiday. */
const REMEMBERED_FOR = 35 * DAY;

const pairOf = ({ childId, therapistId }: Booking): string => `${childId} ${therapistId}`;

/** The latest session of each child and therapist who met lately and are not in `upcoming`. */
export function useUnbooked(upcoming: Booking[], now: number): Booking[] {
  const past = useBookingsInfiniteQuery(PAST_SESSIONS).currentData;
  const seen = new Set(upcoming.map(pairOf));
  const unbooked: Booking[] = [];
  for (const session of past ? allItems(past) : []) {
    const recent = now - Date.parse(session.startAt) < REMEMBERED_FOR;
    const held = session.status !== 'cancelled' && session.childId && session.therapistId;
    if (!recent || !held || seen.has(pairOf(session))) continue;
    seen.add(pairOf(session));
    unbooked.push(session);
  }
  return unbooked;
}

export function BookAgainList({ sessions }: { sessions: Booking[] }) {
  return sessions.map((session) => (
    <Card key={session.id}>
      <Row>
        <Tile {...therapyLooks[session.therapyType]} />
        <Stack grow style={{ gap: 2 }}>
          <Text variant="strong">Nothing booked for {session.childName}</Text>
          <Text variant="small" tone="muted">
            {therapyName(session.therapyType)} with {session.therapistName}
          </Text>
        </Stack>
      </Row>
      <BookAgainButton booking={session} />
    </Card>
  ));
}
