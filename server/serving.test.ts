import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '../src/rules/time';
import { schoolOn } from '../test/support/school';
import { useSchool } from '../test/support/useSchool';
import { limits } from './access/attempts';
import { logRequests } from './platform/http/logRequests';
import { MOST_PER_MINUTE } from './access/limitRequests';

const { db, parent: newParent } = await useSchool();
const PROXY = '192.0.2.1';

function serverWith(settings = {}) {
  const school = schoolOn(db, { settings });
  onTestFinished(() => school.close());
  return school;
}

test('HSTS is sent under HTTPS alone, on the word of the settings or of a trusted proxy', async () => {
  const hsts = async ({ app }, request) =>
    (await app.inject({ url: '/api/health', ...request })).headers['strict-transport-security'];
  const behindProxy = serverWith({ trustProxy: [PROXY] });
  const headers = { 'x-forwarded-proto': 'https' };
  expect(await hsts(behindProxy, { headers })).toBeUndefined();
  expect(await hsts(behindProxy, { headers, remoteAddress: PROXY })).toBe('max-age=31536000');
  expect(await hsts(serverWith({ publicUrl: 'https://school.test' }))).toBe('max-age=31536000');
});

test("behind a proxy each client has a limit of their own, and cannot claim another's", async () => {
  const { app } = serverWith({ trustProxy: [PROXY] });
  const guess = async (remoteAddress, forwardedFor) => {
    const reply = await app.inject({
      method: 'POST',
      url: '/api/auth/reset',
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
      payload: { token: 'a guess', password: 'a long new password' },
    });
    return reply.statusCode;
  };
  for (let tries = 0; tries < limits.linkByAddress.max; tries++) await guess(PROXY, '198.51.100.1');

  expect(await guess(PROXY, '198.51.100.1')).toBe(429);
  expect(await guess(PROXY, '198.51.100.2')).toBe(422);
  expect(await guess(PROXY, '198.51.100.2, 198.51.100.1')).toBe(429);
  expect(await guess('198.51.100.1', '198.51.100.2')).toBe(429);
});

test('a runaway sender is stopped until the next minute, and nobody else is', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const school = serverWith();
  const parent = await newParent();
  const change = async (options) =>
    (await school.app.inject({ method: 'POST', url: '/api/auth/logout', ...options })).statusCode;
  for (let sent = 1; sent < MOST_PER_MINUTE.changes; sent++) await change();

  expect([await change(), await change()]).toEqual([422, 429]);
  expect(await change({ remoteAddress: '198.51.100.1' })).toBe(422);
  expect((await school.app.inject('/api/health')).statusCode).toBe(200);
  await school.child(parent);
  vi.advanceTimersByTime(MINUTE);
  expect(await change()).toBe(422);
});

test('a client that reads without end waits a minute, and can still save', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const { app } = serverWith();
  const read = async (options) => (await app.inject({ url: '/api/school', ...options })).statusCode;
  for (let sent = 1; sent < MOST_PER_MINUTE.reads; sent++) await read();

  expect([await read(), await read()]).toEqual([200, 429]);
  const refusal = await app.inject('/api/no-such-page');
  expect([refusal.json().code, refusal.headers['retry-after']]).toEqual(['rate_limited', '60']);
  expect(await read({ remoteAddress: '198.51.100.1' })).toBe(200);
  expect(await read({ method: 'POST', url: '/api/auth/logout' })).toBe(422);
  vi.advanceTimersByTime(MINUTE);
  expect(await read()).toBe(200);
});

test('the log has patterns, statuses and durations, and nothing that was sent', async () => {
  const written = vi.spyOn(console, 'info').mockImplementation(() => {});
  onTestFinished(() => written.mockRestore());
  const school = schoolOn(db);
  logRequests(school.app);
  const parent = await newParent();
  const child = await school.child(parent, { name: 'Private' });
  const headers = { authorization: `Bearer ${parent.accessToken}`, 'user-agent': 'Private' };
  const read = `/api/children/${child.id}?q=Private`;
  for (const url of [read, read, '/api/health', '/api/Private', '/Private', '/%zzPrivate']) {
    await school.app.inject({ url, headers, remoteAddress: '198.51.100.1' });
  }
  await school.close();

  const lines = written.mock.calls.map(([line]) => JSON.parse(line));
  const counts = {};
  for (const { method, route, status, count, ...rest } of lines) {
    const key = `${method} ${route} ${status}`;
    counts[key] = (counts[key] ?? 0) + count;
    expect(rest).toEqual({
      time: expect.stringMatching(/^[\d:.TZ-]+$/),
      level: 'info',
      event: 'request',
      durationMs: expect.any(Number),
      maxMs: expect.any(Number),
    });
  }
  expect(counts).toEqual({
    'POST /api/children 201': 1,
    'GET /api/children/:id 200': 2,
    'GET unknown 404': 2,
  });
});
