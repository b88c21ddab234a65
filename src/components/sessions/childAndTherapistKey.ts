import type { Booking } from '../../types/bookings';

/** The same for every session of one child with one therapist. */
export const childAndTherapistKey = ({ childId, therapistId }: Booking): string =>
  `${childId} ${therapistId}`;
