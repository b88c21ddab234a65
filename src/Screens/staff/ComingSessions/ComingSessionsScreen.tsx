import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useFresh } from '../../../components/requests/useFresh';
import { SessionStatus } from '../../../components/sessions/SessionStatus';
import { StaffCancelButton } from '../../../components/sessions/StaffCancelButton';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SearchField } from '../../../components/ui/form/SearchField';
import { allItems, List } from '../../../components/ui/List';
import { Notice } from '../../../components/ui/Notice';
import { Stack } from '../../../components/ui/Stack';
import { Caption, Text } from '../../../components/ui/Text';
import { timeLabel, whenLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { useComingSessionsInfiniteQuery } from '../../../store/endpoints/staff';
import { useNow } from '../../../store/hooks';

export function ComingSessionsScreen() {
  const now = useNow();
  const [search, setSearch] = useState('');
  const [cancelled, setCancelled] = useState<string>();

  return (
    <List
      query={useFresh(useComingSessionsInfiniteQuery({ query: { search, limit: 30 } }))}
      items={(data) => allItems(data)}
      keyOf={({ id }) => id}
      header={
        <SearchField label={t('Search by child, parent or therapist')} onSearch={setSearch} />
      }
      renderItem={(session) => (
        <Card
          actions={<StaffCancelButton session={session} now={now} onCancelled={setCancelled} />}
        >
          <Stack style={{ gap: 2 }}>
            <Text variant="strong">
              {t('{start} to {end}', {
                start: whenLabel(session.startAt, now),
                end: timeLabel(session.endAt),
              })}
            </Text>
            <Text>
              {t('{child} with {therapist}', {
                child: session.childName ?? t('Deleted profile'),
                therapist: session.therapistName,
              })}
            </Text>
            <Caption>{t('Parent: {name}', { name: session.parentName })}</Caption>
            {session.status !== 'booked' && <SessionStatus session={session} now={now} />}
          </Stack>
        </Card>
      )}
      footer={
        cancelled && (
          <Notice
            kind="success"
            message={t('Cancelled: {session}. Both sides are told.', { session: cancelled })}
          />
        )
      }
      search={search}
      empty={
        <EmptyState
          icon={CalendarDays}
          tint="leaf"
          title={t('No upcoming sessions')}
          message={t('Sessions appear here as families book them.')}
        />
      }
    />
  );
}
