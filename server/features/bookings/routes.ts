import { bookingRoutes } from '../../../src/types/bookings';
import type { Feature } from '../../platform/Feature';
import { book } from './book';
import { cancel } from './cancel';
import { listClients } from './clients';
import { prepareList } from './list';
import { bookingFor } from './records';

export const bookingsFeature: Feature = ({ db, clock, serve }) => {
  const list = prepareList(db);

  serve(bookingRoutes.book, ({ caller, body }) =>
    db.transaction((tx) => book(tx, caller, body, clock())),
  );

  serve(bookingRoutes.bookings, ({ caller, query }) => list(caller, query, clock()));

  serve(bookingRoutes.booking, ({ caller, params }) => bookingFor(db, caller, params.id));

  serve(bookingRoutes.cancelBooking, ({ caller, params }) =>
    db.transaction((tx) => cancel(tx, caller, params.id, clock())),
  );

  serve(bookingRoutes.clients, async ({ caller }) => ({
    items: await listClients(db, caller, clock()),
  }));
};
