import type { FastifyInstance } from 'fastify';
import type { ServerResponse } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { SECOND } from '../../../src/rules/time';
import { OperatorError } from '../OperatorError';
import type { ServerSettings } from '../settings';

const CLOSING_GRACE = 25 * SECOND;
const CLOSING_CHECK = SECOND / 20;

const openRequests = new WeakMap<FastifyInstance, Set<ServerResponse>>();

type Address = Pick<ServerSettings, 'host' | 'port'>;

const NOT_THIS_MACHINE = 'Set HOST to an address of this machine.';

const remedies: Record<string, string> = {
  EADDRINUSE: 'The port is in use. Set PORT to another.',
  EACCES: 'This user may not use the port. Set PORT to one above 1023.',
  EADDRNOTAVAIL: NOT_THIS_MACHINE,
  ENOTFOUND: NOT_THIS_MACHINE,
};

/** The origin at which a browser on this machine reaches the server. */
export function localOrigin({ host, port }: Address): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Starts listening, and returns the local origin. */
export async function listen(app: FastifyInstance, { host, port }: Address): Promise<string> {
  const open = new Set<ServerResponse>();
  openRequests.set(app, open);
  app.server.on('request', (_request, response) => {
    open.add(response.once('close', () => open.delete(response)));
  });
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const remedy = remedies[error.code ?? ''];
    throw remedy ? new OperatorError(`Cannot listen on ${host}, port ${port}. ${remedy}`) : error;
  });
  return localOrigin({ host, port: (app.server.address() as AddressInfo).port });
}

/** Lets open requests finish within the grace. Browsers' spare connections are not waited for. */
export async function stopListening(app: FastifyInstance): Promise<void> {
  const hangUp = () => app.server.closeAllConnections();
  const deadline = setTimeout(hangUp, CLOSING_GRACE);
  const check = setInterval(() => openRequests.get(app)?.size || hangUp(), CLOSING_CHECK);
  await app.close().finally(() => {
    clearTimeout(deadline);
    clearInterval(check);
  });
}
