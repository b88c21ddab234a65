import { bookingRoutes } from '../../../src/types/bookings';
import type { Feature } from '../../platform/Feature';
import { countAttempt } from '../accounts/attempts';
import { book } from './book';
import { cancel } from './cancel';
import { listClients } from './clients';
import { listBookings } from './list';
import { setOutcome } from './outcome';
import { asOf, bookingFor } from './records';
import { reschedule } from './reschedule';

export const bookingsFeature: Feature = ({ db, clock, serve }) => {
  serve(bookingRoutes.book, async ({ caller, body }) =>
    asOf(await db.transaction((tx) => book(tx, caller, body, clock())), clock()),
  );

  serve(bookingRoutes.bookings, ({ caller, query }) => listBookings(db, caller, query, clock()));

  serve(bookingRoutes.booking, async ({ caller, params }) =>
    asOf(await bookingFor(db, caller, params.id, clock()), clock()),
  );

  serve(bookingRoutes.cancelBooking, ({ caller, params }) =>
    db.transaction((tx) => cancel(tx, caller, params.id, clock())),
  );

  serve(bookingRoutes.reschedule, async ({ caller, params, body }) => {
    await countAttempt(db, 'moveByAccount', caller.id, clock());
    const move = { id: params.id, startAt: body.startAt };
    return asOf(await db.transaction((tx) => reschedule(tx, caller, move, clock())), clock());
  });

  serve(bookingRoutes.setOutcome, async ({ caller, params, body }) => {
    const booking = await db.transaction((tx) => setOutcome(tx, caller, params.id, body, clock()));
    return caller.role === 'admin' ? { ...booking, therapyType: undefined } : booking;
  });

  serve(bookingRoutes.clients, async ({ caller }) => ({
    items: await listClients(db, caller, clock()),
  }));
};
