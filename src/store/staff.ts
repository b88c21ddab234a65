import { staffRoutes } from '../types/staff';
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
    overview: read(build, () => staffRoutes.overview, ['Therapists', 'Tickets', 'Deletions']),
    comingSessions: readPages(build, () => staffRoutes.comingSessions, ['Bookings']),
    cancelForFamily: write(build, () => staffRoutes.cancelForFamily, ['Bookings', 'Tickets']),
    accounts: readPages(build, () => staffRoutes.accounts, ['Account', 'Admins']),
    account: read(build, () => staffRoutes.account, ['Account']),
    makePasswordLink: write(build, () => staffRoutes.makePasswordLink, []),
    freeAddress: write(build, () => staffRoutes.freeAddress, ['Account']),
    suspendParent: write(build, () => staffRoutes.suspendParent, ['Account', 'Bookings']),
    reinstateParent: write(build, () => staffRoutes.reinstateParent, ['Account']),
    inviteAdmin: write(build, () => staffRoutes.inviteAdmin, []),
    removeAdmin: write(build, () => staffRoutes.removeAdmin, ['Admins']),
  }),
});
