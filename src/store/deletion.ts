import { deletionRoutes } from '../types/deletion';
import { keepsUser } from './accounts';
import { api, read, readPages, write } from './api';
import { CHILD_TAGS } from './children';

export const {
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  useDeletionsInfiniteQuery,
  useCompleteDeletionMutation,
  useMyChildDeletionsQuery,
  useUndoChildDeletionMutation,
  useChildDeletionsInfiniteQuery,
  useCompleteChildDeletionMutation,
} = api
  .injectEndpoints({
    endpoints: (build) => ({
      requestDeletion: write(build, () => deletionRoutes.requestDeletion, [
        'Account',
        'Bookings',
        'Notifications',
        'Slots',
      ]),
      withdrawDeletion: write(build, () => deletionRoutes.withdrawDeletion, ['Account']),
      myChildDeletions: read(build, () => deletionRoutes.myChildDeletions, ['Deletions']),
      undoChildDeletion: write(build, () => deletionRoutes.undoChildDeletion, CHILD_TAGS),
      childDeletions: readPages(build, () => deletionRoutes.childDeletions, ['Deletions']),
      completeChildDeletion: write(build, () => deletionRoutes.completeChildDeletion, CHILD_TAGS),
      deletions: readPages(build, () => deletionRoutes.deletions, ['Deletions']),
      completeDeletion: write(build, () => deletionRoutes.completeDeletion, [
        'Account',
        'Bookings',
        'Deletions',
        'Notifications',
        'Therapists',
        'Tickets',
      ]),
    }),
  })
  .enhanceEndpoints({ endpoints: { requestDeletion: keepsUser, withdrawDeletion: keepsUser } });
