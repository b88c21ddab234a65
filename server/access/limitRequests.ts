import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { msg } from '../../src/locales/messages';
import { MINUTE, SECOND } from '../../src/rules/time';
import { Refusal } from '../platform/Refusal';

export const MOST_PER_MINUTE = { reads: 30_000, changes: 6000 };

const kindOf = ({ method }: FastifyRequest) =>
  ['GET', 'HEAD'].includes(method) ? 'reads' : 'changes';

/**
 * Stops a runaway client: each process counts what a sign-in asks for, or an address on public
 * routes. Guessing has far lower limits of its own, which all processes share.
 */
export async function limitRequests(api: FastifyInstance): Promise<void> {
  // It remembers the latest 5,000 senders, and a runaway is always among those.
  await api.register(rateLimit, {
    global: false,
    timeWindow: MINUTE,
    max: (request) => MOST_PER_MINUTE[kindOf(request)],
    keyGenerator: (request) => `${kindOf(request)} ${request.caller?.signInId ?? request.ip}`,
  });

  // The plugin's own hook is per route, so it would not count requests for pages that do not exist.
  const count = api.createRateLimit();
  api.addHook('onRequest', async (request, reply) => {
    const counted = await count(request);
    if (counted.isAllowed || !counted.isExceeded) return;
    reply.header('retry-after', MINUTE / SECOND);
    throw new Refusal(
      'rate_limited',
      msg('Too many requests at once. Please try again in a minute.'),
    );
  });
}
