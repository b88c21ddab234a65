import UsersRound from 'lucide-react-native/icons/users-round';
import { EmptyState } from '../../components/EmptyState';
import { allItems, List } from '../../components/List';
import { Text } from '../../components/Text';
import { useAllTherapistsInfiniteQuery } from '../../store/therapists';
import { useFresh } from '../shared/useFresh';
import { ReviewCard } from './ReviewCard';

export function AdminHomeScreen() {
  return (
    <List
      query={useFresh(useAllTherapistsInfiniteQuery({ query: { limit: 30 } }))}
      items={(data) => allItems(data)}
      keyOf={(therapist) => therapist.userId}
      header={<Text variant="heading">Therapists</Text>}
      renderItem={(therapist) => <ReviewCard therapist={therapist} />}
      empty={
        <EmptyState
          icon={UsersRound}
          tint="sky"
          title="No therapists yet"
          message="Ask your therapists to create an account. They wait here for your approval."
        />
      }
    />
  );
}
