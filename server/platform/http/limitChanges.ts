import type { FastifyInstance } from 'fastify';
import { MINUTE, SECOND } from '../../../src/rules/time';
import { Refusal } from '../Refusal';

export const MAX_CHANGES_PER_MINUTE = 6000;

/**
 * Stops a runaway client: each process counts the changes that a sign-in asks for, or an address on
 * public routes. Guessing has far lower limits of its own, which all processes share.
 */
export function limitChanges(api: FastifyInstance): void {
  const counts = new Map<string, number>();
  const newMinute = setInterval(() => counts.clear(), MINUTE).unref();
  api.addHook('onClose', async () => clearInterval(newMinute));

  api.addHook('onRequest', (request, reply, done) => {
    if (request.method === 'GET' || request.method === 'HEAD') return done();
    const sender = request.caller?.signInId ?? request.ip;
    const count = (counts.get(sender) ?? 0) + 1;
    counts.set(sender, count);
    if (count <= MAX_CHANGES_PER_MINUTE) return done();
    reply.header('retry-after', MINUTE / SECOND);
    done(new Refusal('rate_limited', 'Too many changes at once. Please try again in a minute.'));
  });
}
