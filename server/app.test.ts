import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { childRoutes } from '../src/types/children';
import { SERVER_TIME_HEADER } from '../src/types/route';
import { useSchool } from '../test/support/useSchool';

const school = await useSchool();

const post = (url, payload, type = 'application/json', headers = {}) =>
  school.app.inject({
    method: 'POST',
    url,
    payload,
    headers: { 'content-type': type, ...headers },
  });

test.each(['/api/health', '/api/me', '/api/nowhere'])(
  '%s tells the time and is not cached',
  async (url) => {
    const { headers } = await school.app.inject(url);
    expect(Number(headers[SERVER_TIME_HEADER])).toBe(school.clock.now());
    expect(headers['cache-control']).toBe('no-store');
  },
);

test.each([
  ['broken JSON', '{"email":', 'application/json', 400, 'bad_request'],
  ['a prototype', '{"__proto__":{"a":1}}', 'application/json', 400, 'bad_request'],
  ['no body', '', 'application/json', 422, 'invalid'],
  ['a list', '[]', 'application/json', 422, 'invalid'],
  ['deep nesting', '['.repeat(50_000) + ']'.repeat(50_000), 'application/json', 422, 'invalid'],
  ['a form', 'email=a', 'application/x-www-form-urlencoded', 415, 'unsupported_type'],
  [
    'too much',
    JSON.stringify({ email: 'a'.repeat(300_000) }),
    'application/json',
    413,
    'too_large',
  ],
])('%s is refused with a reason', async (_, payload, type, status, code) => {
  const reply = await post('/api/auth/login', payload, type);
  expect(reply.statusCode).toBe(status);
  expect(reply.json()).toMatchObject({ code, message: expect.stringMatching(/\w+ \w+/) });
});

test.each([
  ['/api/nowhere', 404, 'not_found'],
  ['/api/children/not-an-id', 404, 'not_found'],
  ['/api/children/%E0%A4%A', 400, 'bad_request'],
  ['/api/bookings?limit=0', 422, 'invalid'],
  ['/api/bookings?view=past&view=current', 422, 'invalid'],
])('GET %s gets %i', async (url, status, code) => {
  const { accessToken } = await school.parent();
  const reply = await school.app.inject({
    url,
    headers: { authorization: `Bearer ${accessToken}` },
  });
  expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
  expect(reply.headers).toHaveProperty(SERVER_TIME_HEADER);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a POST without a body may still name %s',
  async (type) => {
    const family = await school.family();
    const { id } = await school.booking(family, await school.therapist());
    const authorization = `Bearer ${family.accessToken}`;
    const reply = await post(`/api/bookings/${id}/cancel`, '', type, { authorization });
    expect(reply.json().status).toBe('cancelled');
  },
);

test('a database fault saves nothing, and its log holds no detail of the child', async () => {
  const parent = await school.parent();
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  await school.db.execute(sql`alter table goals add constraint fault check (title !~ 'Private')`);

  const details = { name: 'Private name', goals: [{ title: 'Private\n    at Private goal' }] };
  await expect(school.child(parent, details)).rejects.toThrow(/500.*"internal"/);

  expect(log.mock.calls.join()).toMatch(/POST \/api\/children[^]*23514/);
  expect(log.mock.calls.join()).not.toContain('Private');
  expect((await school.call(parent, childRoutes.children)).items).toEqual([]);
  log.mockRestore();
});
