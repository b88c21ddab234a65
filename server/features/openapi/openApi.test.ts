import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { useSchool } from '../../../test/support/useSchool';

const { app } = await useSchool();
const registered = [];
app.addHook('onRoute', ({ method, url }) => {
  if (method !== 'HEAD') registered.push(`${method} ${url.replace(/:(\w+)/g, '{$1}')}`);
});

const document = (await app.inject('/api/openapi.json')).json();
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method, path, ...operation })),
);

test('it is a valid OpenAPI document', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(operations.length);
});

test('it has every route, with every parameter of its path', () => {
  const described = operations.map(({ method, path }) => `${method.toUpperCase()} /api${path}`);
  expect(described.sort()).toEqual(registered.sort());
  for (const { path, parameters } of operations) {
    const names = parameters.filter((one) => one.in === 'path').map(({ name }) => `{${name}}`);
    expect(names).toEqual(path.match(/{\w+}/g) ?? []);
  }
});

test('every route that the shared types declare is served', () => {
  const modules = import.meta.glob(['../../../src/types/**/*.ts', '!**/*.test.ts'], {
    eager: true,
  });
  const declared = Object.values(modules)
    .flatMap((module) => Object.values(module))
    .flatMap((exported) => (exported?.constructor === Object ? Object.values(exported) : []))
    .filter((route) => route?.method && route.path)
    .map(({ method, path }) => `${method} /api${path.replace(/:(\w+)/g, '{$1}')}`);

  expect(declared).toContain('POST /api/auth/login');
  expect(declared.filter((route) => !registered.includes(route))).toEqual([]);
});

test('it says what to send, and who needs a token', () => {
  const { paths } = document;
  const login = paths['/auth/login'].post;
  expect(login.security).toEqual([]);
  expect(login.requestBody.content['application/json'].schema.required).toContain('password');
  expect(paths['/me'].get).not.toHaveProperty('security');
  expect(paths['/me/photo'].put.requestBody.content).toEqual({ '*/*': {} });
  expect(paths['/files/{id}/content'].get.responses[200].content).toEqual({ '*/*': {} });
});
