import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './Refusal';

const contentSecurityPolicy = [
  "default-src 'self'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "media-src 'self' blob:",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const pageHeaders = {
  'content-security-policy': contentSecurityPolicy,
  // Set-up and password links carry a token in the URL.
  'referrer-policy': 'no-referrer',
  'x-frame-options': 'DENY',
  'x-content-type-options': 'nosniff',
  'permissions-policy': 'camera=(self), microphone=(self), geolocation=()',
};

const API_PATH = /^api(\/|$)/;
const FILE_PATH = /\.\w+$/;
/** The build puts a hash of the content in these files' names. */
const HASHED_PATH = /^(_expo\/static|assets)\//;

/** Serves the browser build in `root`. Every screen's URL gets the page, so that reload works. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    dotfiles: 'ignore',
  });

  app.setNotFoundHandler(() => {
    throw notFound('page');
  });
  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    if (API_PATH.test(path)) return reply.callNotFound();
    reply.headers(pageHeaders);
    if (HASHED_PATH.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(FILE_PATH.test(path) ? path : 'index.html');
  });
}
