import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Choices } from '../../../components/ui/form/Choices';
import { Select } from '../../../components/ui/form/Select';
import { LinkRow } from '../../../components/ui/LinkRow';
import { allItems, List } from '../../../components/ui/List';
import { useNarrow } from '../../../components/ui/theme';
import { TherapistSummary } from '../../../components/therapists/TherapistSummary';
import { supportAreaOptions, therapyOptions } from '../../../components/therapists/therapies';
import { useFindTherapistsInfiniteQuery } from '../../../store/therapists';
import type { SupportArea, TherapistFilters, TherapyType } from '../../../types/therapists';
import { useFresh } from '../../../components/requests/useFresh';
import { useNavigator } from '../../../components/navigation/useNavigator';

const therapyFilter = {
  label: 'Type of therapy',
  options: [{ value: '' as const, label: 'All therapies' }, ...therapyOptions],
};
const AREAS = [{ value: '' as const, label: 'All support areas' }, ...supportAreaOptions];

export function FindTherapistScreen() {
  const navigator = useNavigator();
  const [filters, setFilters] = useState<TherapistFilters>({});
  const { therapyType, supportArea } = filters;
  const filtered = Boolean(therapyType ?? supportArea);
  const narrow = useNarrow();
  const chooseTherapy = (chosen: TherapyType | '') =>
    setFilters({ supportArea, therapyType: chosen || undefined });

  return (
    <List
      query={useFresh(useFindTherapistsInfiniteQuery({ query: { ...filters, limit: 30 } }))}
      items={(data) => allItems(data)}
      keyOf={(therapist) => therapist.userId}
      header={
        <>
          {narrow ? (
            <Select<TherapyType | ''>
              {...therapyFilter}
              value={therapyType ?? ''}
              onChange={chooseTherapy}
            />
          ) : (
            <Choices<TherapyType | ''>
              {...therapyFilter}
              selected={[therapyType ?? '']}
              onPress={chooseTherapy}
            />
          )}
          <Select<SupportArea | ''>
            label="Support area"
            options={AREAS}
            value={supportArea ?? ''}
            onChange={(chosen) => setFilters({ therapyType, supportArea: chosen || undefined })}
          />
        </>
      }
      renderItem={(therapist) => (
        <Card>
          <LinkRow
            picture={<Avatar name={therapist.displayName} photoUrl={therapist.photoUrl} />}
            onPress={() =>
              navigator.navigate('TherapistDetail', {
                id: therapist.userId,
                ...(therapyType && { therapyType }),
              })
            }
          >
            <TherapistSummary therapist={therapist} />
          </LinkRow>
        </Card>
      )}
      empty={
        <EmptyState
          icon={SearchX}
          tint="sand"
          title={filtered ? 'No therapist matches' : 'No therapists yet'}
          message={
            filtered
              ? 'Try another therapy or support area.'
              : 'They appear here once the school has approved them.'
          }
        >
          {filtered && (
            <Button kind="secondary" label="Show everyone" onPress={() => setFilters({})} />
          )}
        </EmptyState>
      }
    />
  );
}
