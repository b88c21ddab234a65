import type { FastifyInstance } from 'fastify';
import { SECOND } from '../../../src/rules/time';
import { log } from '../log';

/** A monitor's polling and the app's files would bury the rest, so only their failures count. */
const QUIET_ROUTES = new Set(['/api/health', '/*']);

interface Tally {
  method: string;
  route: string;
  status: number;
  count: number;
  totalMs: number;
  maxMs: number;
}

const toTenths = (ms: number): number => Math.round(ms * 10) / 10;

/**
 * Logs each route's pattern, status and duration, and nothing that the caller sent. Requests that
 * are alike within a second share a line, so a busy server does not spend its time on the log.
 */
export function logRequests(app: FastifyInstance): void {
  const tallies = new Map<string, Tally>();

  function flush(): void {
    for (const { totalMs, maxMs, ...tally } of tallies.values()) {
      const durationMs = toTenths(totalMs / tally.count);
      log('info', 'request', { ...tally, durationMs, maxMs: toTenths(maxMs) });
    }
    tallies.clear();
  }

  const timer = setInterval(flush, SECOND).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    flush();
  });

  app.addHook(
    'onResponse',
    ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
      const route = routeOptions.url ?? 'unknown';
      if (status < 400 && QUIET_ROUTES.has(route)) return done();
      const key = `${method} ${route} ${status}`;
      const tally = tallies.get(key) ?? { method, route, status, count: 0, totalMs: 0, maxMs: 0 };
      tally.count += 1;
      tally.totalMs += elapsedTime;
      tally.maxMs = Math.max(tally.maxMs, elapsedTime);
      tallies.set(key, tally);
      done();
    },
  );
}
