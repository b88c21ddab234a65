import type { FastifyInstance } from 'fastify';
import { startSignIn } from '../../server/features/accounts/signIns';
import type { Clock } from '../../server/platform/clock';
import type { Db } from '../../server/platform/database/Db';
import { MINUTE } from '../../src/rules/time';
import type { Signed } from '../../src/types/accounts';
import type { Route, RouteInput, RouteReply } from '../../src/types/route';

/** A person, who stays signed in however the clock moves; a bare access token; or nobody. */
export type Sender = Signed | string | null;

export interface LooseInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Client {
  /** Sends anything, and returns the answer whatever it is. */
  send(as: Sender, route: Route, input?: LooseInput): Promise<{ status: number; body: any }>;
  /** Sends what the contract allows, and throws on a refusal. */
  call<R extends Route>(
    as: Sender,
    route: R,
    input?: Partial<RouteInput<R>>,
  ): Promise<RouteReply<R>>;
  /** An access token that is valid at the clock's time. */
  tokenOf(person: Signed): Promise<string>;
}

export function createClient(app: FastifyInstance, db: Db, clock: Clock): Client {
  const tokens = new Map<string, { issuedAt: number; token: Promise<string> }>();

  function tokenOf({ user }: Signed): Promise<string> {
    const known = tokens.get(user.id);
    if (known && Math.abs(clock() - known.issuedAt) < 10 * MINUTE) return known.token;
    const issuedAt = clock();
    const token = db
      .transaction((tx) => startSignIn(tx, user, issuedAt))
      .then((signed) => signed.accessToken);
    tokens.set(user.id, { issuedAt, token });
    return token;
  }

  const send: Client['send'] = async (as, route, { params = {}, query = {}, body } = {}) => {
    const token = as && typeof as === 'object' ? await tokenOf(as) : as;
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const reply = await app.inject({
      method: route.method,
      url: `/api${route.path.replace(/:(\w+)/g, (_, name: string) => params[name] ?? '')}`,
      query: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      payload: body as object | undefined,
    });
    const isJson = String(reply.headers['content-type']).includes('json');
    const read = () => (isJson ? reply.json() : reply.rawPayload);
    return { status: reply.statusCode, body: reply.body ? read() : undefined };
  };

  const call: Client['call'] = async (as, route, input) => {
    const { status, body } = await send(as, route, input as LooseInput);
    if (status >= 400) {
      throw new Error(`${route.method} ${route.path} gave ${status}: ${JSON.stringify(body)}`);
    }
    // Every reply in every test is thereby held to the contract.
    return route.reply ? route.reply.parse(body) : body;
  };

  return { send, call, tokenOf };
}
