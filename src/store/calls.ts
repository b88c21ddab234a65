import { callRoutes } from '../types/calls';
import { api, write } from './api';

export const { useJoinMutation, useCallTicketMutation, useJoinWithTicketMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      join: write(build, callRoutes.join, ['Bookings']),
      callTicket: write(build, callRoutes.callTicket, []),
      joinWithTicket: write(build, callRoutes.joinWithTicket, []),
    }),
  });
