import { ticketRoutes as routes } from '../../types/tickets';
import { api, read, readPages, write } from './api';

// New tickets and replies go out as drafts, through `sendDraft`.
export const {
  useMyTicketsInfiniteQuery,
  useTicketQueueInfiniteQuery,
  useTicketQuery,
  useCloseTicketMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    myTickets: readPages(build, routes.myTickets, ['tickets']),
    ticketQueue: readPages(build, routes.ticketQueue, ['tickets']),
    ticket: read(build, routes.getTicket, ['tickets', 'bookings']),
    closeTicket: write(build, routes.closeTicket, ['tickets']),
  }),
});
