import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Route } from '../../src/types/route';

/**
 * `offline`: the connection breaks and the server sees nothing. `silence`: nothing ever answers.
 * `unavailable`: a gateway answers 503. `lostReply`: the server acts, then the connection breaks.
 */
export type Fault = 'offline' | 'silence' | 'unavailable' | 'lostReply';

type Endpoint = Pick<Route, 'method' | 'path'>;

interface Rule {
  route?: Endpoint;
  times: number;
  fault?: Fault;
  beforeReply?: () => Promise<void>;
}

function matches(route: Endpoint | undefined, { method, url = '' }: IncomingMessage): boolean {
  if (!route) return true;
  const path = new RegExp(`^/api${route.path.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
  return route.method === method && path.test(url);
}

function signal() {
  let give!: () => void;
  const given = new Promise<void>((resolve) => (give = resolve));
  return { give, given };
}

export type FaultyProxy = Awaited<ReturnType<typeof startFaultyProxy>>;

/** A loopback network between the app and the test server at `target`, which fails on demand. */
export async function startFaultyProxy(target: string) {
  const seen: IncomingMessage[] = [];
  let rules: Rule[] = [];

  async function relay(incoming: IncomingMessage, outgoing: ServerResponse) {
    seen.push(incoming);
    const rule = rules.find(({ route, times }) => times > 0 && matches(route, incoming));
    if (rule) rule.times -= 1;
    if (rule?.fault === 'silence') return;
    if (rule?.fault === 'offline') return outgoing.destroy();
    if (rule?.fault === 'unavailable') return outgoing.writeHead(503).end('Service Unavailable');

    const { method, url: path, headers } = incoming;
    const onward = incoming.pipe(request(target, { method, path, headers, agent: false }));
    const [reply] = await once(onward, 'response');
    const body = await buffer(reply);
    await rule?.beforeReply?.();
    if (rule?.fault === 'lostReply') return outgoing.destroy();
    outgoing.writeHead(reply.statusCode, reply.headers).end(body);
  }

  const server = createServer({ keepAliveTimeout: 0 }, (incoming, outgoing) => {
    relay(incoming, outgoing).catch(() => outgoing.destroy());
  });
  const sockets = new Set<Duplex>();
  const cutSockets = () => sockets.forEach((socket) => socket.destroy());
  server.on('upgrade', (incoming, socket) => {
    if (rules.some(({ fault, route }) => fault && !route)) return socket.destroy();
    const onward = connect(Number(new URL(target).port), '127.0.0.1');
    const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}`);
    onward.write([`GET ${incoming.url} HTTP/1.1`, ...headers, '', ''].join('\r\n'));
    sockets.add(socket);
    pipeline(socket, onward, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,

    /** Fails every request until `mend`, or only those to `route`, or only the next `times`. */
    fail(fault: Fault, { route, times = Infinity }: { route?: Endpoint; times?: number } = {}) {
      rules.push({ fault, route, times });
    },

    /** Keeps the next reply to `route` back. `answered` settles once the server has given it. */
    hold(route: Endpoint) {
      const [answer, release] = [signal(), signal()];
      rules.push({ route, times: 1, beforeReply: () => (answer.give(), release.given) });
      return { answered: answer.given, release: release.give };
    },

    /** Breaks the open WebSockets. New ones fail while every request does. */
    cutSockets,

    mend() {
      rules = [];
    },

    /** How many requests the app has sent to `route`, failed ones included. */
    count: (route: Endpoint) => seen.filter((incoming) => matches(route, incoming)).length,

    async close() {
      cutSockets();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
