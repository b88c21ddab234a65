import { callRoutes } from '../../types/calls';
import { api, read, write } from './api';

export const {
  useJoinMutation,
  useCallTicketMutation,
  useJoinWithTicketMutation,
  useJoinAgainMutation,
  useCallProviderQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    callProvider: read(build, callRoutes.callProvider, []),
    joinAgain: write(build, callRoutes.joinAgain, []),
    join: write(build, callRoutes.join, ['bookings']),
    callTicket: write(build, callRoutes.callTicket, []),
    joinWithTicket: write(build, callRoutes.joinWithTicket, []),
  }),
});
