import { deletionRoutes } from '../types/deletion';
import { keepsUser } from './accounts';
import { api, readPages, write } from './api';

export const {
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  useDeletionsInfiniteQuery,
  useCompleteDeletionMutation,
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
