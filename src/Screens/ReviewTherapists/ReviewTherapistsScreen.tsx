import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { LinkRow } from '../../components/LinkRow';
import { allItems, List } from '../../components/List';
import { NoMatches } from '../../components/NoMatches';
import { PersonLines } from '../../components/PersonLines';
import { TherapistStatusTag } from '../../components/TherapistStatusTag';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useAllTherapistsInfiniteQuery } from '../../store/therapists';
import { useFresh } from '../../components/requests/useFresh';
import { useNavigator } from '../../components/navigation/useNavigator';

export function ReviewTherapistsScreen() {
  const navigator = useNavigator();
  const [search, setSearch] = useState('');
  return (
    <List
      query={useFresh(useAllTherapistsInfiniteQuery({ query: { search, limit: 30 } }))}
      items={(data) => allItems(data)}
      keyOf={({ userId }) => userId}
      header={<SearchField label="Search by name or email" onSearch={setSearch} />}
      renderItem={(therapist) => (
        <Card>
          <LinkRow
            picture={
              <Avatar name={therapist.displayName} photoUrl={therapist.photoUrl} size={44} />
            }
            onPress={() => navigator.navigate('ReviewTherapist', { id: therapist.userId })}
          >
            <PersonLines person={therapist}>
              <TherapistStatusTag status={therapist.status} />
              <VerifiedBadge therapist={therapist} />
            </PersonLines>
          </LinkRow>
        </Card>
      )}
      empty={
        search ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={UsersRound}
            tint="sky"
            title="No therapists yet"
            message="Ask your therapists to create an account. They wait here for your approval."
          />
        )
      }
    />
  );
}
