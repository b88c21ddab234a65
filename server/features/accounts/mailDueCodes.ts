import { and, eq, gt, inArray, isNotNull, isNull, lte } from 'drizzle-orm';
import { MINUTE } from '../../../src/rules/time';
import { iso, type Clock } from '../../platform/clock';
import type { Db } from '../../platform/database/Db';
import { reportFault } from '../../platform/reportFault';
import type { Mail, Mailer } from '../../providers/mail/Mailer';
import { codeRequests, emailCodes, users } from '../../tables/accounts';
import { codeMail, oldAddressMail } from './codeMail';
import { issueCode } from './codes';

const BATCH = 10;
const RETRY_AFTER = MINUTE;

type CodeRequest = typeof codeRequests.$inferSelect;

/** Claiming puts a request off, so it comes round again after a failure or a crash. */
function claimDue(db: Db, now: number): Promise<CodeRequest[]> {
  const due = db
    .select({ id: codeRequests.id })
    .from(codeRequests)
    .where(and(lte(codeRequests.dueAt, iso(now)), gt(codeRequests.expiresAt, iso(now))))
    .orderBy(codeRequests.dueAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  return db
    .update(codeRequests)
    .set({ dueAt: iso(now + RETRY_AFTER) })
    .where(inArray(codeRequests.id, due))
    .returning();
}

async function deliver(mailer: Mailer, mail: Mail): Promise<boolean> {
  try {
    await mailer.send(mail);
    return true;
  } catch (error) {
    reportFault('the mailing of a code', error);
    return false;
  }
}

/** Says whether the request is done with, which it also is when nobody may have the code. */
async function mailCode(
  db: Db,
  mailer: Mailer,
  request: CodeRequest,
  now: number,
): Promise<boolean> {
  const { email, purpose, userId } = request;
  if (purpose === 'old_address') return deliver(mailer, oldAddressMail(email));

  const isConfirmed = (purpose === 'confirm' ? isNull : isNotNull)(users.emailConfirmedAt);
  const mayReceive = userId
    ? and(eq(users.id, userId), eq(users.pendingEmail, email))
    : and(eq(users.email, email), isConfirmed);
  const [owner] = await db.select({ id: users.id }).from(users).where(mayReceive);
  if (!owner) return true;

  const { id, code } = await issueCode(db, { email, purpose, userId: owner.id }, now);
  const sent = await deliver(mailer, codeMail({ email, purpose }, code));
  if (!sent) await db.delete(emailCodes).where(eq(emailCodes.id, id));
  return sent;
}

export async function mailDueCodes(db: Db, mailer: Mailer, clock: Clock): Promise<void> {
  let claimed: CodeRequest[];
  let done: boolean[];
  do {
    claimed = await claimDue(db, clock());
    done = await Promise.all(
      claimed.map(async (request) => {
        const isDone = await mailCode(db, mailer, request, clock());
        if (isDone) await db.delete(codeRequests).where(eq(codeRequests.id, request.id));
        return isDone;
      }),
    );
  } while (claimed.length === BATCH && done.includes(true));
}
