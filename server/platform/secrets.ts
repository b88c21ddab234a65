import { createHash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** What the database holds in place of a secret, so that a copy of it opens no account. */
export const digest = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');
