import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useFresh } from '../../../components/requests/useFresh';
import { supportAreaOptions, therapyOptions } from '../../../components/therapists/therapies';
import { TherapistSummary } from '../../../components/therapists/TherapistSummary';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Choices } from '../../../components/ui/form/Choices';
import { Select } from '../../../components/ui/form/Select';
import { LinkRow } from '../../../components/ui/LinkRow';
import { allItems, List } from '../../../components/ui/List';
import { useNarrow } from '../../../components/ui/theme';
import { t } from '../../../locales/messages';
import { useFindTherapistsInfiniteQuery } from '../../../store/endpoints/therapists';
import type { SupportArea, TherapistFilters, TherapyType } from '../../../types/therapists';

export function FindTherapistScreen() {
  const navigator = useNavigator();
  const [filters, setFilters] = useState<TherapistFilters>({});
  const { therapyType, supportArea } = filters;
  const filtered = Boolean(therapyType ?? supportArea);
  const narrow = useNarrow();
  const therapyFilter = {
    label: t('Type of therapy'),
    options: [{ value: '' as const, label: t('All therapies') }, ...therapyOptions()],
  };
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
            label={t('Support area')}
            options={[{ value: '', label: t('All support areas') }, ...supportAreaOptions()]}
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
          title={filtered ? t('No therapist matches') : t('No therapists yet')}
          message={
            filtered
              ? t('Try another therapy or support area.')
              : t('They appear here once the school has approved them.')
          }
        >
          {filtered && (
            <Button kind="secondary" label={t('Show everyone')} onPress={() => setFilters({})} />
          )}
        </EmptyState>
      }
    />
  );
}
