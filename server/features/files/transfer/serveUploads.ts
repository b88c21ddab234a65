import type { FastifyInstance } from 'fastify';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { MEGABYTE } from '../../../../src/rules/files';
import { allowSlowBody } from '../../../platform/http/limitBodyTime';
import { serveOn, type Serve } from '../../serve';
import { STALL_LIMIT } from './receiveUpload';

const MAX_DISCARDED = 1024 * MEGABYTE;

async function discardRest(body: IncomingMessage): Promise<void> {
  const stalled = setTimeout(() => body.destroy(), STALL_LIMIT).unref();
  let discarded = 0;
  body.on('data', (chunk: Buffer) => {
    stalled.refresh();
    discarded += chunk.length;
    if (discarded > MAX_DISCARDED) body.destroy();
  });
  // A sender who hangs up has nothing more to be told.
  await finished(body.resume()).catch(() => {});
  clearTimeout(stalled);
}

/** Routes whose body is left as a stream in `request.raw`, whatever type it declares. */
export function serveUploads(api: FastifyInstance, declare: (serveUpload: Serve) => void): void {
  api.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    // This runs only for a caller whom the route admits.
    scope.addHook('onRequest', async ({ raw }) => {
      delete raw.headers['content-type'];
      allowSlowBody(raw);
    });

    // Closing a connection with bytes unread resets it, and the sender never sees the answer. So
    // the rest is read: after an early answer, or before it where the sender asked for a close.
    scope.addHook('onSend', async ({ raw }, reply) => {
      if (raw.readableEnded || raw.destroyed) return;
      const discarding = discardRest(raw);
      if (!reply.raw.shouldKeepAlive) await discarding;
    });
    declare(serveOn(scope));
  });
}
