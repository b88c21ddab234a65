import type { Route } from '../../src/types/route';
import type { LooseInput } from '../support/client';
import { launch } from './scratch';

export type SchoolProcess = Awaited<ReturnType<typeof launchSchool>>;

/** A server process with the settings in `env`, whose clock stands at `now`. It lasts for one test. */
export async function launchSchool(env: Record<string, string>, now: number) {
  const server = launch('test/process/serveSchool.ts', [String(now)], env);
  const [, origin] = await server.printed(/running at (\S+)\n/);

  async function send(token: string | null, route: Route, { params = {}, body }: LooseInput = {}) {
    const path = route.path.replace(/:(\w+)/g, (_, name: string) => params[name]!);
    const reply = await fetch(`${origin}/api${path}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    return { status: reply.status, body: text ? JSON.parse(text) : undefined };
  }

  async function runJobs(): Promise<void> {
    const reply = await fetch(`${origin}/jobs`, { method: 'POST' });
    if (!reply.ok) throw new Error(`A job failed:\n${(await server.stop('SIGKILL')).output}`);
  }

  return { ...server, origin, send, runJobs };
}
