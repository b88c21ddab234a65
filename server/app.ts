import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { SERVER_TIME_HEADER } from '../src/types/route';
import { accountsFeature } from './features/accounts/routes';
import { availabilityFeature } from './features/availability/routes';
import { bookingsFeature } from './features/bookings/routes';
import { callsFeature } from './features/calls/routes';
import { childrenFeature } from './features/children/routes';
import { deletionFeature } from './features/deletion/routes';
import { filesFeature } from './features/files/routes';
import { healthFeature } from './features/health/routes';
import { keepHouse } from './features/housekeeping/keepHouse';
import { notesFeature } from './features/notes/routes';
import { notificationsFeature } from './features/notifications/routes';
import { keepStorageClean } from './features/objects/keepStorageClean';
import { openApiFeature } from './features/openapi/routes';
import { photosFeature } from './features/photos/routes';
import { schoolFeature } from './features/school/routes';
import { staffFeature } from './features/staff/routes';
import { therapistsFeature } from './features/therapists/routes';
import { ticketsFeature } from './features/tickets/routes';
import { timeOffFeature } from './features/timeOff/routes';
import { guardRoutes } from './platform/access';
import type { Clock } from './platform/clock';
import { LocalPubSub } from './platform/database/LocalPubSub';
import type { Db } from './platform/database/openDatabase';
import type { PubSub } from './platform/database/PubSub';
import type { Feature } from './platform/Feature';
import { acceptJson } from './platform/http/acceptJson';
import { limitBodyTime, UPLOAD_TIME_LIMIT } from './platform/http/limitBodyTime';
import { limitRequests } from './platform/http/limitRequests';
import { securityHeaders } from './platform/http/securityHeaders';
import { sendError } from './platform/http/sendError';
import { serveOn } from './platform/http/serve';
import { scheduleJobs } from './platform/jobs';
import { notFound } from './platform/Refusal';
import type { Settings } from './platform/settings';
import { createProviders, type Providers } from './providers/createProviders';

const features: Feature[] = [
  healthFeature,
  openApiFeature,
  schoolFeature,
  accountsFeature,
  therapistsFeature,
  availabilityFeature,
  timeOffFeature,
  childrenFeature,
  bookingsFeature,
  notesFeature,
  callsFeature,
  filesFeature,
  photosFeature,
  keepStorageClean,
  ticketsFeature,
  notificationsFeature,
  deletionFeature,
  staffFeature,
  keepHouse,
];

const BODY_LIMIT = 256 * 1024;

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

export interface AppOptions {
  db: Db;
  /** Reaches the other processes on `db`. Without it, this one is taken to be alone. */
  pubSub?: PubSub;
  clock: Clock;
  settings?: Partial<Settings>;
  /** Take the place of those that the settings would make. */
  providers?: Partial<Providers>;
  /** Background jobs then run only when `runJobs` is called. */
  manualJobs?: boolean;
}

/** The API under `/api`. The instance is not started, so the caller can add the browser app. */
export function buildApp({ db, clock, settings = {}, ...options }: AppOptions): FastifyInstance {
  const { pubSub = new LocalPubSub() } = options;
  const providers = { ...createProviders(settings), ...options.providers };
  const stamp = (reply: FastifyReply) =>
    reply
      .headers(securityHeaders(reply.request, settings.publicUrl))
      .header(SERVER_TIME_HEADER, clock());
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: UPLOAD_TIME_LIMIT,
    trustProxy: settings.trustProxy,
    // A malformed URL is refused before any hook runs.
    frameworkErrors: (error, request, reply) => sendError(error, request, stamp(reply)),
  });
  const every = scheduleJobs(app, !options.manualJobs);
  limitBodyTime(app);
  app.setErrorHandler(sendError);
  app.addHook('onSend', (_request, reply, payload, done) => {
    stamp(reply);
    done(null, payload);
  });

  app.register(
    async (api) => {
      api.addHook('onRequest', (_request, reply, done) => {
        reply.headers(API_HEADERS);
        done();
      });
      acceptJson(api);
      guardRoutes(api, db, clock);
      limitRequests(api);
      api.setNotFoundHandler(() => {
        throw notFound('page');
      });
      const context = { db, pubSub, clock, settings, providers, serve: serveOn(api), every, api };
      for (const feature of features) await feature(context);
    },
    { prefix: '/api' },
  );
  return app;
}
