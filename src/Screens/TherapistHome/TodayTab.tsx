import Coffee from 'lucide-react-native/icons/coffee';
import { EmptyState } from '../../components/EmptyState';
import { allItems, List } from '../../components/List';
import { Text } from '../../components/Text';
import { localDate } from '../../components/wording/times';
import { isOver } from '../../rules/sessions';
import { CURRENT_SESSIONS, useBookingsInfiniteQuery } from '../../store/bookings';
import { useNow } from '../../store/hooks';
import { useMyProfileQuery } from '../../store/therapists';
import type { Booking } from '../../types/bookings';
import { UnsentDrafts, useDrafts } from '../shared/offline/UnsentDrafts';
import { PastSessionsLink } from '../shared/PastSessionsLink';
import { SessionCard } from '../shared/SessionCard';
import { useFresh } from '../shared/useFresh';
import { useNavigator } from '../shared/useNavigator';
import { isBookable, SetupSteps } from './SetupSteps';

type Session = { booking: Booking; isToday: boolean };
type Entry = { heading: string } | Session;

/** Few enough to leave the coming sessions in reach. Writing one brings up the next. */
const NOTES_SHOWN = 3;

function entriesOf(bookings: Booking[], notesDue: Booking[], now: number): Entry[] {
  const date = localDate(now);
  const today: Session[] = [];
  const coming: Session[] = [];
  const cancelled: Session[] = [];
  for (const booking of bookings) {
    const day = localDate(booking.startAt);
    if (day < date && isOver(booking, now)) continue;
    const group = booking.status === 'cancelled' ? cancelled : day <= date ? today : coming;
    group.push({ booking, isToday: group === today });
  }
  const listed = new Set(today.map(({ booking }) => booking.id));
  const olderNotes = notesDue
    .filter(({ id }) => !listed.has(id))
    .map((booking) => ({ booking, isToday: false }));
  if (!today.length && !coming.length && !cancelled.length && !olderNotes.length) return [];

  const under = (heading: string, entries: Entry[]) =>
    entries.length ? [{ heading }, ...entries] : [];
  return [
    { heading: today.length ? "Today's sessions" : 'No sessions today' },
    ...today,
    ...under('Earlier notes to write', olderNotes),
    ...under('Newly cancelled', cancelled),
    ...under('Coming up', coming),
  ];
}

export function TodayTab() {
  const now = useNow();
  const profile = useMyProfileQuery().data;
  const navigator = useNavigator();
  const needsSetup = profile && !isBookable(profile);
  const hasDrafts = useDrafts('note').length > 0;
  const notesDue = useFresh(
    useBookingsInfiniteQuery({ query: { view: 'note_due', limit: NOTES_SHOWN } }),
  ).data;

  return (
    <List
      query={useFresh(useBookingsInfiniteQuery(CURRENT_SESSIONS))}
      items={(data) => entriesOf(allItems(data), notesDue ? allItems(notesDue) : [], now)}
      keyOf={(entry) => ('heading' in entry ? entry.heading : entry.booking.id)}
      header={
        (hasDrafts || needsSetup) && (
          <>
            {needsSetup && <SetupSteps profile={profile} />}
            <UnsentDrafts kind="note" onOpen={(id) => navigator.navigate('WriteNote', { id })} />
          </>
        )
      }
      renderItem={(entry) =>
        'heading' in entry ? (
          <Text variant="strong" role="heading" aria-level={2} tone="muted">
            {entry.heading}
          </Text>
        ) : (
          <SessionCard booking={entry.booking} brief={!entry.isToday} now={now} />
        )
      }
      empty={
        <EmptyState
          icon={Coffee}
          tint="marigold"
          title="No sessions today"
          message="Sessions appear here when families book the hours in your Schedule."
        />
      }
      after={<PastSessionsLink />}
    />
  );
}
