import { MINUTE } from '../../../src/rules/time';
import { CODE_MINUTES } from '../../../src/types/accounts';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { Refusal } from '../../platform/Refusal';
import { countAttempt } from './attempts';
import { codeRequests, type CodePurpose } from './schema';

export const CODE_LIFE = CODE_MINUTES * MINUTE;

export interface CodeTarget {
  email: string;
  purpose: CodePurpose;
}

/** Each purpose is counted apart, so that strangers cannot use up a user's confirmations. */
export const limitSubject = ({ email, purpose }: CodeTarget): string => `${purpose} ${email}`;

/** Never looks for the account, so neither the reply nor its delay can tell whether there is one. */
export async function requestCode(db: Db | Tx, target: CodeTarget, now: number): Promise<void> {
  await countAttempt(db, 'codeByEmail', limitSubject(target), now);
  await countAttempt(db, 'codeByEmailDaily', limitSubject(target), now);
  await db
    .insert(codeRequests)
    .values({ ...target, dueAt: iso(now), expiresAt: iso(now + CODE_LIFE) });
}

/** For a new address. One that has had too many codes gets none now, and can ask later. */
export async function offerConfirmation(tx: Tx, email: string, now: number): Promise<void> {
  await requestCode(tx, { email, purpose: 'confirm' }, now).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
}
