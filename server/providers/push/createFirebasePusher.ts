import { JWT } from 'google-auth-library';
import * as z from 'zod';
import { MINUTE, SECOND } from '../../../src/rules/time';
import type { Push, Pusher, PushResult } from './Pusher';
import type { ServiceAccount } from './settings';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIMEOUT = 10 * SECOND;

const errorReply = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z
      .object({
        errorCode: z.string().regex(/^\w+$/).optional(),
        fieldViolations: z.object({ field: z.string().optional() }).array().default([]),
      })
      .array()
      .default([]),
  }),
});

/** The tag and the collapse id make a repeat replace the first on the phone. */
const message = ({ token, title, body, data, expiresAt }: Push, now: number) => ({
  token,
  notification: { title, body },
  data,
  android: {
    priority: 'HIGH',
    ttl: `${Math.max(0, Math.floor((expiresAt - now) / SECOND))}s`,
    notification: { tag: data.id },
  },
  apns: {
    headers: {
      'apns-expiration': String(Math.floor(expiresAt / SECOND)),
      'apns-collapse-id': data.id,
    },
    payload: { aps: { sound: 'default' } },
  },
});

/** Retry-After is a number of seconds or a date. Firebase asks for a minute after any 429. */
function askedWait({ status, headers }: Response, now: number): number {
  const given = headers.get('retry-after') ?? '';
  const wait = /^\d+$/.test(given) ? Number(given) * SECOND : Date.parse(given) - now;
  return Math.max(wait || 0, status === 429 ? MINUTE : 0);
}

async function resultOf(response: Response, now: number): Promise<PushResult> {
  const body: unknown = await response.json().catch(() => undefined);
  if (response.ok) return { outcome: 'sent' };

  const { message = '', details = [] } = errorReply.safeParse(body).data?.error ?? {};
  const code = details.find((detail) => detail.errorCode)?.errorCode;
  // INVALID_ARGUMENT also covers a bad payload, which must not cost anyone their token.
  const blamesToken =
    /not a valid FCM registration token/i.test(message) ||
    details.some(({ fieldViolations }) => fieldViolations.some((v) => v.field === 'message.token'));
  if (code === 'UNREGISTERED' || (response.status === 400 && blamesToken)) {
    return { outcome: 'dead' };
  }
  const reason = code ?? `HTTP ${response.status}`;
  return { outcome: 'failed', reason, wait: askedWait(response, now) };
}

/** Firebase Cloud Messaging's HTTP v1 API. Every request, the sign-in too, goes through `request`. */
export function createFirebasePusher(account: ServiceAccount, request = fetch): Pusher {
  const url = `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`;
  const signIn = () =>
    new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: [SCOPE],
      transporterOptions: { fetchImplementation: request, timeout: TIMEOUT },
    });
  let google = signIn();

  return {
    async send(push, now) {
      const access = await google.getAccessToken().catch(() => undefined);
      if (!access) return { outcome: 'failed', reason: 'the service account could not sign in' };

      const response = await request(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${access.token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: message(push, now) }),
        signal: AbortSignal.timeout(TIMEOUT),
      }).catch(() => undefined);
      if (!response) return { outcome: 'failed', reason: 'no answer' };
      if (response.status === 401) google = signIn();
      return resultOf(response, now);
    },
  };
}
