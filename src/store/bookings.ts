import { bookingRoutes, type BookingFilters } from '../types/bookings';
import { api, read, readPages, write } from './api';
import { savedBookings } from './offline/Saved';
import { asPages, withSaved } from './offline/withSaved';

export const CURRENT_SESSIONS = { query: { view: 'current' } } as const;
export const PAST_SESSIONS = { query: { view: 'past', limit: 30 } } as const;

/** Few enough to leave the coming sessions in reach on Today. Writing one brings up the next. */
export const NOTES_DUE = { query: { view: 'note_due', limit: 3 } } as const;

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    bookings: readPages(build, () => bookingRoutes.bookings, ['Bookings']),
    booking: read(build, () => bookingRoutes.booking, ['Bookings']),
    book: write(build, () => bookingRoutes.book, ['Bookings', 'Slots']),
    cancelBooking: write(build, () => bookingRoutes.cancelBooking, [
      'Bookings',
      'Slots',
      'Children',
    ]),
    reschedule: write(build, () => bookingRoutes.reschedule, ['Bookings', 'Slots']),
    setOutcome: write(build, () => bookingRoutes.setOutcome, ['Bookings']),
    clients: read(build, () => bookingRoutes.clients, ['Bookings']),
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
