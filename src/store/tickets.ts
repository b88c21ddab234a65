import { ticketRoutes as routes } from '../types/tickets';
import { api, read, readPages, write } from './api';

// New tickets and replies go out as drafts, through `sendDraft`.
export const {
  useMyTicketsInfiniteQuery,
  useTicketQueueInfiniteQuery,
  useTicketQuery,
  useCloseTicketMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    myTickets: readPages(build, () => routes.myTickets, ['Tickets']),
    ticketQueue: readPages(build, () => routes.ticketQueue, ['Tickets']),
    ticket: read(build, () => routes.getTicket, ['Tickets', 'Bookings']),
    closeTicket: write(build, () => routes.closeTicket, ['Tickets']),
  }),
});
