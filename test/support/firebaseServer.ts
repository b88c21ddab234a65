import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createFirebasePusher } from '../../server/providers/push/createFirebasePusher';

export interface Answer {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** An error in the documented form of the HTTP v1 API. */
export const fcmError = (status: number, errorCode: string, message = '', ...more: object[]) => ({
  status,
  body: {
    error: {
      code: status,
      message,
      details: [
        { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
        ...more,
      ],
    },
  },
});

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const serviceAccount = {
  project_id: 'sample-school',
  client_email: 'push@sample-school.example.com',
  private_key: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
};

function isGoodAssertion(form: string): boolean {
  const [head, claims = '', signature = ''] = new URLSearchParams(form)
    .get('assertion')!
    .split('.');
  const { iss, scope } = JSON.parse(Buffer.from(claims, 'base64url').toString());
  const signed = Buffer.from(`${head}.${claims}`);
  return (
    verify('sha256', signed, publicKey, Buffer.from(signature, 'base64url')) &&
    iss === serviceAccount.client_email &&
    scope === 'https://www.googleapis.com/auth/firebase.messaging'
  );
}

/** Google's sign-in and FCM on loopback, and the real sender with every request turned to them. */
export async function startFirebaseServer() {
  const state = {
    signIns: 0,
    /** The messages that were accepted. */
    accepted: [] as any[],
    tries: [] as string[],
    /** How a token is answered, where it is not accepted. */
    answers: new Map<string, Answer | 'hang up'>(),
  };

  function answer(address: string, authorization: string | undefined, sent: string) {
    if (address === '/oauth2.googleapis.com/token') {
      if (!isGoodAssertion(sent)) return { status: 400, body: { error: 'invalid_grant' } };
      return { status: 200, body: { access_token: `access-${++state.signIns}`, expires_in: 3600 } };
    }
    if (address !== '/fcm.googleapis.com/v1/projects/sample-school/messages:send') {
      return { status: 404 };
    }
    if (!authorization?.startsWith('Bearer access-')) return { status: 401 };
    const { message } = JSON.parse(sent);
    state.tries.push(message.token);
    const refusal = state.answers.get(message.token);
    if (!refusal) state.accepted.push(message);
    return refusal ?? { status: 200, body: { name: 'projects/sample-school/messages/1' } };
  }

  const server = createServer(async (request, response) => {
    const { url = '', headers } = request;
    const reply: Answer | 'hang up' = answer(url, headers.authorization, await text(request));
    if (reply === 'hang up') return response.destroy();
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const toLoopback: typeof fetch = (address, options) => {
    const { host, pathname } = new URL(String(address));
    return fetch(`${origin}/${host}${pathname}`, options);
  };

  return Object.assign(state, {
    pusher: (account = serviceAccount) => createFirebasePusher(account, toLoopback),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
