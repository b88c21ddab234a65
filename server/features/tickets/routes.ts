import { ticketRoutes } from '../../../src/types/tickets';
import { defineFeature } from '../Feature';
import { closeTicket, createTicket, replyToTicket } from './changes';
import { ticketQueue, ticketsOf } from './lists';
import { ticketFor } from './records';

export const ticketsFeature = defineFeature({ ticket: ticketRoutes }, ({ db, clock, serve }) => {
  serve(ticketRoutes.myTickets, ({ caller, query }) => ticketsOf(db, caller.id, query));

  serve(ticketRoutes.ticketQueue, ({ query }) => ticketQueue(db, query));

  serve(ticketRoutes.getTicket, ({ caller, params }) => ticketFor(db, caller, params.id, clock()));

  serve(ticketRoutes.createTicket, ({ caller, body }) =>
    db.transaction(async (tx) => {
      await createTicket(tx, caller, body, clock());
      return ticketFor(tx, caller, body.id, clock());
    }),
  );

  serve(ticketRoutes.replyToTicket, ({ caller, params, body }) =>
    db.transaction(async (tx) => {
      await replyToTicket(tx, caller, params.id, body, clock());
      return ticketFor(tx, caller, params.id, clock());
    }),
  );

  serve(ticketRoutes.closeTicket, ({ caller, params, body }) =>
    db.transaction(async (tx) => {
      await closeTicket(tx, caller, params.id, body.baseRevision, clock());
      return ticketFor(tx, caller, params.id, clock());
    }),
  );
});
