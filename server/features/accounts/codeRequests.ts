import { MINUTE } from '../../../src/rules/time';
import { CODE_MINUTES } from '../../../src/types/accounts';
import { countAttempts, type Limit, type Tally } from '../../access/attempts';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/Db';
import { Refusal } from '../../platform/Refusal';
import { codeRequests, type CodePurpose } from '../../tables/accounts';

export const CODE_LIFE = CODE_MINUTES * MINUTE;

export interface CodeTarget {
  email: string;
  purpose: CodePurpose;
  /** For a new address, which does not name its account yet. */
  userId?: string;
}

/** Each purpose is counted apart, so that strangers cannot use up a user's confirmations. */
export const limitSubject = ({ email, purpose }: CodeTarget): string => `${purpose} ${email}`;

export const codeLimits: Limit[] = ['codeByEmail', 'codeByEmailDaily'];

export const codeTallies = (target: CodeTarget): Tally[] =>
  codeLimits.map((limit) => [limit, limitSubject(target)]);

/** Does the same whether or not there is an account, so that neither reply nor delay can tell. */
export async function queueCode(db: Db | Tx, target: CodeTarget, now: number): Promise<void> {
  await db
    .insert(codeRequests)
    .values({ ...target, dueAt: iso(now), expiresAt: iso(now + CODE_LIFE) });
}

/** For a new address. One that has had too many codes gets none now, and can ask later. */
export async function offerConfirmation(tx: Tx, email: string, now: number): Promise<void> {
  const target = { email, purpose: 'confirm' } as const;
  try {
    await countAttempts(tx, codeTallies(target), now);
    await queueCode(tx, target, now);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
