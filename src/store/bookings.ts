import { bookingRoutes } from '../types/bookings';
import { api, read, readPages, write } from './api';
import { savedBookings } from './offline/Saved';
import { asPages, withSaved } from './offline/withSaved';

export const CURRENT_SESSIONS = { query: { view: 'current' } } as const;
export const PAST_SESSIONS = { query: { view: 'past', limit: 30 } } as const;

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
    clients: read(build, () => bookingRoutes.clients, ['Bookings']),
  }),
});

export const { useBookMutation, useCancelBookingMutation, useRescheduleMutation } = bookingsApi;

export const useBookingsInfiniteQuery = withSaved(
  bookingsApi.useBookingsInfiniteQuery,
  (saved, { query: { view } }: { query: { view?: string } }) => {
    const items = view === 'current' || view === 'past' ? saved[view] : undefined;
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
