import * as z from 'zod';
import { byId, id, instant, page, pageQuery } from './fields';
import type { Routes } from './route';
import { therapyType } from './therapists';

export const MAX_COMING_BOOKINGS = 30;

export const bookingStatuses = ['booked', 'in_call', 'completed', 'cancelled', 'no_show'] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

export const booking = z.object({
  id,
  /** Null, like `childName`, once the child's profile is deleted. */
  childId: id.nullable(),
  parentId: id,
  /** Null once the therapist's account is deleted. The name is then "Former therapist". */
  therapistId: id.nullable(),
  therapyType,
  startAt: instant,
  endAt: instant,
  status: z.enum(bookingStatuses),
  cancelledBy: id.nullable(),
  roomId: z.string(),
  createdAt: instant,
  childName: z.string().nullable(),
  parentName: z.string(),
  therapistName: z.string(),
  therapistTimezone: z.string().nullable(),
  parentJoined: z.boolean(),
  therapistJoined: z.boolean(),
});
export type Booking = z.infer<typeof booking>;

const bookingRequest = z.object({
  id,
  childId: id,
  therapistId: id,
  therapyType,
  startAt: instant,
});
export type BookingRequest = z.infer<typeof bookingRequest>;

export const bookingFilters = z.object({
  /**
   * `current`: starting later than 24 hours ago, soonest first. `past`: started, latest first.
   * `note_due`: ended and waiting for a note, oldest first. Left out: all, soonest first.
   */
  view: z.enum(['current', 'past', 'note_due']).optional(),
  childId: id.optional(),
});
export type BookingFilters = z.infer<typeof bookingFilters>;

export const client = z.object({
  childId: id,
  childName: z.string(),
  /** The earliest session that still lacks its note, or else the latest one held. */
  session: booking,
  notesDue: z.int(),
});
export type Client = z.infer<typeof client>;

export const bookingRoutes = {
  book: {
    method: 'POST',
    path: '/bookings',
    summary: 'Book a session; sending the same id again returns the same booking',
    access: ['parent'],
    body: bookingRequest,
    reply: booking,
    status: 201,
  },
  bookings: {
    method: 'GET',
    path: '/bookings',
    summary: "The caller's sessions",
    access: ['parent', 'therapist'],
    query: pageQuery.extend(bookingFilters.shape),
    reply: page(booking),
  },
  booking: {
    method: 'GET',
    path: '/bookings/:id',
    summary: 'One session',
    access: ['parent', 'therapist'],
    params: byId,
    reply: booking,
  },
  cancelBooking: {
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a session',
    access: ['parent', 'therapist'],
    params: byId,
    reply: booking,
  },
  reschedule: {
    method: 'POST',
    path: '/bookings/:id/reschedule',
    summary: 'Move a session to another open time of the same therapist',
    access: ['parent', 'therapist'],
    params: byId,
    body: z.object({ startAt: instant }),
    reply: booking,
  },
  clients: {
    method: 'GET',
    path: '/clients',
    summary: 'Children whom the therapist may see and has had a session with, by name',
    access: ['therapist'],
    reply: page(client),
  },
} as const satisfies Routes;
