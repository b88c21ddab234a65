import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useConfirm } from '../../components/ConfirmProvider';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { allItems, List } from '../../components/List';
import { NoMatches } from '../../components/NoMatches';
import { Notice } from '../../components/Notice';
import { useCompleteDeletionMutation, useDeletionsInfiniteQuery } from '../../store/deletion';
import { useNow } from '../../store/hooks';
import type { User } from '../../types/accounts';
import { DELETION_DAYS } from '../../types/deletion';
import { useFresh } from '../shared/useFresh';
import { RequestCard } from './RequestCard';

const FAMILY_GOES =
  'their account, their children’s profiles, and all their sessions, notes, files and support messages.';
const THERAPIST_GOES =
  'their account, profile and support messages. Their notes stay with each child, under “Former therapist”.';

export function DeletionsScreen() {
  const [search, setSearch] = useState('');
  const requests = useFresh(useDeletionsInfiniteQuery({ query: { search, limit: 30 } }));
  const [complete, { error, isLoading, isSuccess }] = useCompleteDeletionMutation();
  const [chosen, setChosen] = useState<User>();
  const confirm = useConfirm();
  const now = useNow();

  async function askAndComplete(user: User): Promise<void> {
    const sure = await confirm({
      title: `Delete ${user.displayName}’s data?`,
      message: `For ${user.email}, this removes ${user.role === 'parent' ? FAMILY_GOES : THERAPIST_GOES}\n\nIt cannot be undone.`,
      yes: 'Delete for good',
      no: 'Not now',
    });
    if (!sure) return;
    setChosen(user);
    await complete({ params: { userId: user.id } });
  }

  const outcome = isSuccess ? (
    <Notice kind="success" message={`${chosen?.displayName}’s data is deleted.`} />
  ) : (
    error && (
      <Notice
        kind="error"
        message={
          error.code === 'not_found'
            ? 'That request was withdrawn or is already completed.'
            : error.message
        }
      />
    )
  );

  return (
    <List
      query={requests}
      items={(data) => allItems(data)}
      keyOf={(user) => user.id}
      header={<SearchField label="Search by name or email" onSearch={setSearch} />}
      renderItem={(user) => (
        <RequestCard
          user={user}
          now={now}
          busy={isLoading && chosen?.id === user.id}
          onComplete={() => askAndComplete(user)}
        />
      )}
      empty={
        search ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={CircleCheck}
            tint="leaf"
            title="No deletion requests"
            message={`When someone asks, you have ${DELETION_DAYS} days to complete it here.`}
          />
        )
      }
      footer={outcome}
    />
  );
}
