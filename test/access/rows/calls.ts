import { signalling } from '../../../server/features/calls/routes';
import { callRoutes as routes } from '../../../src/types/calls';
import { everyone, thePair, theSession, type Row } from '../Row';

export const rows: Row[] = [
  { route: routes.join, ...thePair, input: theSession },
  { route: routes.callTicket, ...thePair, input: theSession },
  {
    route: routes.joinWithTicket,
    allowed: everyone,
    input: async ({ school, parent, session }) => ({
      body: await school.call(parent, routes.callTicket, { params: { id: session.id } }),
    }),
  },
  { route: routes.callProvider, allowed: everyone },
  {
    route: routes.joinAgain,
    allowed: everyone,
    input: async ({ school, parent, session }) => {
      const { token } = await school.call(parent, routes.join, { params: { id: session.id } });
      return { body: { token } };
    },
  },
  // It answers only an upgrade. Whom the socket admits is tested with the calls feature.
  { route: signalling, allowed: everyone, status: 404 },
];
