import type { FastifyInstance } from 'fastify';
import { isIPv6, type AddressInfo } from 'node:net';
import { SECOND } from '../../src/rules/time';
import { OperatorError } from './OperatorError';
import type { Settings } from './settings';

const CLOSING_GRACE = 5 * SECOND;

type Address = Pick<Settings, 'host' | 'port'>;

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
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const remedy = remedies[error.code ?? ''];
    throw remedy ? new OperatorError(`Cannot listen on ${host}, port ${port}. ${remedy}`) : error;
  });
  return localOrigin({ host, port: (app.server.address() as AddressInfo).port });
}

/** Lets requests finish, but does not wait for ever on a connection that says nothing. */
export async function stopListening(app: FastifyInstance): Promise<void> {
  const deadline = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE);
  await app.close().finally(() => clearTimeout(deadline));
}
