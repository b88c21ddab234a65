import type { FastifyInstance } from 'fastify';
import type { IncomingMessage } from 'node:http';
import { HOUR, MINUTE } from '../../../src/rules/time';

/** Node has one limit for all requests. This one lets 100 MB through at 120 kilobits a second. */
export const UPLOAD_TIME_LIMIT = 2 * HOUR;

const deadlines = new WeakMap<IncomingMessage, NodeJS.Timeout>();

/** Gives a body a minute to arrive, unless `allowSlowBody` is called. */
export function limitBodyTime(app: FastifyInstance): void {
  app.addHook('onRequest', ({ raw }, _reply, done) => {
    if (raw.headers['content-length'] ?? raw.headers['transfer-encoding']) {
      const deadline = setTimeout(() => raw.complete || raw.destroy(), MINUTE).unref();
      deadlines.set(raw, deadline);
      raw.once('close', () => clearTimeout(deadline));
    }
    done();
  });
}

export const allowSlowBody = (request: IncomingMessage): void =>
  clearTimeout(deadlines.get(request));
