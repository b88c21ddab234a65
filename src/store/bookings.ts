import { bookingRoutes } from '../types/bookings';
import { api, read, readPages, write } from './api';

export const {
  useBookingsInfiniteQuery,
  useBookingQuery,
  useBookMutation,
  useCancelBookingMutation,
  useRescheduleMutation,
  useClientsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    bookings: readPages(build, bookingRoutes.bookings, ['Bookings']),
    booking: read(build, bookingRoutes.booking, ['Bookings']),
    book: write(build, bookingRoutes.book, ['Bookings', 'Slots']),
    cancelBooking: write(build, bookingRoutes.cancelBooking, ['Bookings', 'Slots', 'Children']),
    reschedule: write(build, bookingRoutes.reschedule, ['Bookings', 'Slots']),
    clients: read(build, bookingRoutes.clients, ['Bookings']),
  }),
});
