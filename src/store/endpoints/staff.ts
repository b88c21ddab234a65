import { staffRoutes } from '../../types/staff';
import { api, read, readPages, write } from './api';

export const {
  useOverviewQuery,
  useComingSessionsInfiniteQuery,
  useCancelForFamilyMutation,
  useAccountsInfiniteQuery,
  useAccountQuery,
  useMakePasswordLinkMutation,
  useFreeAddressMutation,
  useSuspendParentMutation,
  useReinstateParentMutation,
  useInviteAdminMutation,
  useRemoveAdminMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    overview: read(build, staffRoutes.overview, ['therapists', 'tickets', 'deletions']),
    comingSessions: readPages(build, staffRoutes.comingSessions, ['bookings']),
    cancelForFamily: write(build, staffRoutes.cancelForFamily, ['bookings', 'tickets']),
    accounts: readPages(build, staffRoutes.accounts, ['account', 'admins']),
    account: read(build, staffRoutes.account, ['account']),
    makePasswordLink: write(build, staffRoutes.makePasswordLink, []),
    freeAddress: write(build, staffRoutes.freeAddress, ['account']),
    suspendParent: write(build, staffRoutes.suspendParent, ['account', 'bookings']),
    reinstateParent: write(build, staffRoutes.reinstateParent, ['account']),
    inviteAdmin: write(build, staffRoutes.inviteAdmin, []),
    removeAdmin: write(build, staffRoutes.removeAdmin, ['admins']),
  }),
});
