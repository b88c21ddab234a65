import type { FastifyInstance } from 'fastify';
import { MINUTE, SECOND } from '../../src/rules/time';
import { Refusal } from '../platform/Refusal';

export const MOST_PER_MINUTE = { reads: 30_000, changes: 6000 };

/**
 * Stops a runaway client: each process counts what a sign-in asks for, or an address on public
 * routes. Guessing has far lower limits of its own, which all processes share.
 */
export function limitRequests(api: FastifyInstance): void {
  const counts = { reads: new Map<string, number>(), changes: new Map<string, number>() };
  const forget = () => Object.values(counts).forEach((bySender) => bySender.clear());
  const newMinute = setInterval(forget, MINUTE).unref();
  api.addHook('onClose', async () => clearInterval(newMinute));

  api.addHook('onRequest', (request, reply, done) => {
    const kind = request.method === 'GET' || request.method === 'HEAD' ? 'reads' : 'changes';
    const sender = request.caller?.signInId ?? request.ip;
    const count = (counts[kind].get(sender) ?? 0) + 1;
    counts[kind].set(sender, count);
    if (count <= MOST_PER_MINUTE[kind]) return done();
    reply.header('retry-after', MINUTE / SECOND);
    done(new Refusal('rate_limited', 'Too many requests at once. Please try again in a minute.'));
  });
}
