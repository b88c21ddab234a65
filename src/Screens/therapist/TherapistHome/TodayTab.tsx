import Coffee from 'lucide-react-native/icons/coffee';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { UnsentDrafts } from '../../../components/offline/UnsentDrafts';
import { useFresh } from '../../../components/requests/useFresh';
import { hasJoin, JoinButton } from '../../../components/sessions/JoinButton';
import { PastSessionsLink } from '../../../components/sessions/PastSessionsLink';
import { SessionCard } from '../../../components/sessions/SessionCard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { allItems, List } from '../../../components/ui/List';
import { Text } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import {
  CURRENT_SESSIONS,
  NOTES_DUE,
  useBookingsInfiniteQuery,
} from '../../../store/endpoints/bookings';
import { useAppSelector, useNow } from '../../../store/hooks';
import { useMyProfileQuery } from '../../../store/endpoints/therapists';
import { DayCard } from './DayCard';
import { isBookable, SetupSteps } from './SetupSteps';
import { todayEntries, type Entry } from './todayEntries';

function EntryRow({ entry, now }: { entry: Entry; now: number }) {
  switch (entry.kind) {
    case 'heading':
      return (
        <Text variant="strong" role="heading" aria-level={2} tone="muted">
          {entry.key}
        </Text>
      );
    case 'session':
      return (
        <SessionCard
          booking={entry.booking}
          now={now}
          action={hasJoin(entry.booking, now) && <JoinButton booking={entry.booking} now={now} />}
        />
      );
    case 'day':
      return <DayCard date={entry.key} sessions={entry.sessions} now={now} />;
  }
}

export function TodayTab() {
  const now = useNow();
  const profile = useMyProfileQuery().data;
  const navigator = useNavigator();
  const needsSetup = profile && !isBookable(profile);
  const hasDrafts = useAppSelector(
    ({ drafts }) =>
      drafts.erased.includes('note') ||
      Object.values(drafts.byId).some(({ kind }) => kind === 'note'),
  );
  const notesDue = useFresh(useBookingsInfiniteQuery(NOTES_DUE)).data;

  return (
    <List
      query={useFresh(useBookingsInfiniteQuery(CURRENT_SESSIONS))}
      items={(data) => todayEntries(allItems(data), notesDue ? allItems(notesDue) : [], now)}
      keyOf={(entry) => entry.key}
      header={
        (hasDrafts || needsSetup) && (
          <>
            {needsSetup && <SetupSteps profile={profile} />}
            <UnsentDrafts kind="note" onOpen={(id) => navigator.navigate('WriteNote', { id })} />
          </>
        )
      }
      renderItem={(entry) => <EntryRow entry={entry} now={now} />}
      empty={
        <EmptyState
          icon={Coffee}
          tint="marigold"
          title={t('No sessions today')}
          message={t('Sessions appear here when families book the hours in your Schedule.')}
        />
      }
      after={<PastSessionsLink />}
    />
  );
}
