import type { PushData } from '../../../src/types/notifications';

export interface Push {
  token: string;
  title: string;
  body: string;
  data: PushData;
  expiresAt: number;
}

export type PushResult =
  | { outcome: 'sent' }
  /** The token will never work again. */
  | { outcome: 'dead' }
  /** `reason` is fit for a log. `wait` is the least time that the service asked for. */
  | { outcome: 'failed'; reason: string; wait?: number };

export interface Pusher {
  send(push: Push, now: number): Promise<PushResult>;
}
