import type { FastifyInstance } from 'fastify';
import { msg } from '../../../src/locales/messages';
import { Refusal } from '../Refusal';

/** Bodies are JSON only. An empty one counts as none: clients name the type on every POST. */
export function acceptJson(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(
      body === '' ? null : new Refusal('unsupported_type', msg('Send this as application/json.')),
    ),
  );
}
