import { bookingRoutes, type BookingFilters } from '../../types/bookings';
import { api, read, readPages, write } from './api';
import { savedBookings } from './Saved';
import { asPages, withSaved } from './withSaved';

export const CURRENT_SESSIONS = { query: { view: 'current' } } as const;
export const PAST_SESSIONS = { query: { view: 'past', limit: 30 } } as const;

/** Few enough to leave the coming sessions in reach on Today. Writing one brings up the next. */
export const NOTES_DUE = { query: { view: 'note_due', limit: 3 } } as const;

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    bookings: readPages(build, bookingRoutes.bookings, ['bookings']),
    booking: read(build, bookingRoutes.booking, ['bookings']),
    book: write(build, bookingRoutes.book, ['bookings', 'slots']),
    cancelBooking: write(build, bookingRoutes.cancelBooking, ['bookings', 'slots', 'children']),
    reschedule: write(build, bookingRoutes.reschedule, ['bookings', 'slots']),
    setOutcome: write(build, bookingRoutes.setOutcome, ['bookings']),
    clients: read(build, bookingRoutes.clients, ['bookings']),
  }),
});

export const {
  useBookMutation,
  useCancelBookingMutation,
  useRescheduleMutation,
  useSetOutcomeMutation,
} = bookingsApi;

export const useBookingsInfiniteQuery = withSaved(
  bookingsApi.useBookingsInfiniteQuery,
  (saved, { query: { view } }: { query: BookingFilters }) => {
    const items = view && saved[view];
    return asPages(items && { items });
  },
);

export const useBookingQuery = withSaved(bookingsApi.useBookingQuery, (saved, { params }) =>
  savedBookings(saved).find(({ id }) => id === params.id),
);

export const useClientsQuery = withSaved(
  bookingsApi.useClientsQuery,
  ({ clients }) => clients && { items: clients },
);
