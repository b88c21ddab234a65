import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { useSchool } from '../../test/support/useSchool';
import { sendError } from '../platform/http/sendError';
import { guardRoutes } from './guardRoutes';

const school = await useSchool();

test('a route that names no audience admits nobody', async () => {
  const app = Fastify().setErrorHandler(sendError);
  guardRoutes(app, school.db, school.clock.now);
  app.get('/forgotten', async () => 'private');
  const authorization = `Bearer ${(await school.admin()).accessToken}`;

  expect((await app.inject('/forgotten')).statusCode).toBe(401);
  expect((await app.inject({ url: '/forgotten', headers: { authorization } })).statusCode).toBe(
    403,
  );
});
