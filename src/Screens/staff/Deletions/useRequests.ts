import { allItems, type ListQuery } from '../../../components/ui/List';
import {
  useChildDeletionsInfiniteQuery,
  useDeletionsInfiniteQuery,
} from '../../../store/endpoints/deletion';
import type { User } from '../../../types/accounts';
import type { ChildDeletion } from '../../../types/deletion';
import { useFresh } from '../../../components/requests/useFresh';

const FAMILY_GOES =
  'their account, their children’s profiles, and all their sessions, notes, files and support messages.';
const THERAPIST_GOES =
  'their account, profile and support messages. Their notes stay with each child, under “Former therapist”.';

/** An account or one child that waits to be erased. */
export interface DeletionRequest {
  id: string;
  of: 'Parent' | 'Therapist' | 'Child';
  name: string;
  detail: string;
  requestedAt: string;
  consequence: string;
}

const ofAccount = ({
  id,
  role,
  displayName,
  email,
  deletionRequestedAt,
}: User): DeletionRequest => ({
  id,
  of: role === 'parent' ? 'Parent' : 'Therapist',
  name: displayName,
  detail: email,
  requestedAt: deletionRequestedAt ?? '',
  consequence: `For ${email}, this removes ${role === 'parent' ? FAMILY_GOES : THERAPIST_GOES}`,
});

const ofChild = ({
  id,
  name,
  parentName,
  parentEmail,
  deletionRequestedAt,
}: ChildDeletion): DeletionRequest => ({
  id,
  of: 'Child',
  name,
  detail: `Asked by ${parentName}, ${parentEmail}`,
  requestedAt: deletionRequestedAt,
  consequence: `This removes the child’s profile, sessions, notes and files. ${parentName} keeps their account.`,
});

/** Both queues as one, oldest request first. */
export function useRequests(search: string): ListQuery<DeletionRequest[]> {
  const query = { search, limit: 30 };
  const accounts = useFresh(useDeletionsInfiniteQuery({ query }));
  const children = useFresh(useChildDeletionsInfiniteQuery({ query }));
  const both = [accounts, children];
  return {
    currentData:
      accounts.currentData &&
      children.currentData &&
      [
        ...allItems(accounts.currentData).map(ofAccount),
        ...allItems(children.currentData).map(ofChild),
      ].sort((a, b) => a.requestedAt.localeCompare(b.requestedAt)),
    error: accounts.error ?? children.error,
    isFetching: both.some((each) => each.isFetching),
    refetch: () => both.forEach((each) => each.refetch()),
    hasNextPage: both.some((each) => each.hasNextPage),
    isFetchingNextPage: both.some((each) => each.isFetchingNextPage),
    fetchNextPage: () => both.forEach((each) => each.hasNextPage && each.fetchNextPage()),
  };
}
