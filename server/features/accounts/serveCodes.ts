import { eq } from 'drizzle-orm';
import { SECOND } from '../../../src/rules/time';
import { accountRoutes } from '../../../src/types/accounts';
import { iso } from '../../platform/clock';
import type { FeatureContext } from '../../platform/Feature';
import { invalidField, Refusal } from '../../platform/Refusal';
import { countAttempt } from './attempts';
import { requestCode } from './codeRequests';
import { spendCode } from './codes';
import { mailDueCodes } from './mailDueCodes';
import { users } from './schema';
import { startSignIn } from './signIns';
import { findUser } from './users';

const WRONG_CODE = 'That code is wrong or no longer works. Check it, or ask for a new one.';

export function serveCodes({ db, clock, providers, serve, every }: FeatureContext): void {
  const { mailer } = providers;
  if (mailer) every(SECOND / 2, 'the mailing of codes', () => mailDueCodes(db, mailer, clock));

  async function admitRequest(address: string): Promise<void> {
    if (!mailer) throw new Refusal('unavailable', 'The school has not set up email.');
    await countAttempt(db, 'codeByAddress', address, clock());
  }

  serve(accountRoutes.requestCode, async ({ body: { email }, request }) => {
    await admitRequest(request.ip);
    await requestCode(db, { email, purpose: 'sign_in' }, clock());
  });

  serve(accountRoutes.verifyCode, async ({ body, request }) => {
    const guess = { ...body, purpose: 'sign_in', address: request.ip } as const;
    const signed = await spendCode(db, guess, clock(), (tx, user) =>
      startSignIn(tx, user, clock(), { byCode: true }),
    );
    if (!signed) throw new Refusal('wrong_credentials', WRONG_CODE, { code: WRONG_CODE });
    return signed;
  });

  serve(accountRoutes.requestConfirmation, async ({ caller, request }) => {
    await admitRequest(request.ip);
    const { email, emailConfirmedAt } = await findUser(db, caller.id);
    if (emailConfirmedAt) throw new Refusal('not_allowed', 'Your address is already confirmed.');
    await requestCode(db, { email, purpose: 'confirm' }, clock());
  });

  serve(accountRoutes.confirmEmail, async ({ caller, body, request }) => {
    const user = await findUser(db, caller.id);
    // The reply to the first try may have been lost.
    if (user.emailConfirmedAt) return user;

    const guess = { ...body, email: user.email, purpose: 'confirm', address: request.ip } as const;
    const confirmed = await spendCode(db, guess, clock(), async (tx, owner) => {
      const emailConfirmedAt = iso(clock());
      await tx.update(users).set({ emailConfirmedAt }).where(eq(users.id, owner.id));
      return { ...owner, emailConfirmedAt };
    });
    if (!confirmed) throw invalidField('code', WRONG_CODE);
    return confirmed;
  });
}
