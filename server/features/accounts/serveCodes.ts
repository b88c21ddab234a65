import { msg, t } from '../../../src/locales/messages';
import { SECOND } from '../../../src/rules/time';
import { accountRoutes, type User } from '../../../src/types/accounts';
import { countAttempts } from '../../access/attempts';
import { iso } from '../../platform/clock';
import { invalidField, Refusal } from '../../platform/Refusal';
import type { FeatureContext } from '../Feature';
import { moveToAddress } from './changeEmail';
import { codeLimits, codeTallies, limitSubject, queueCode, type CodeTarget } from './codeRequests';
import { spendCode } from './codes';
import { mailDueCodes } from './mailDueCodes';
import { startSignIn } from './signIns';
import { countTry, sourceOf } from './sources';
import { changeUser, findUser } from './users';

const WRONG_CODE = msg('That code is wrong or no longer works. Check it, or ask for a new one.');

/** The address that a signed-in user has yet to confirm, if any. */
function toConfirm({ id, email, emailConfirmedAt, pendingEmail }: User): CodeTarget | undefined {
  if (pendingEmail) return { email: pendingEmail, purpose: 'new_address', userId: id };
  return emailConfirmedAt ? undefined : { email, purpose: 'confirm' };
}

export function serveCodes({ db, clock, providers, serve, every }: FeatureContext): void {
  const { mailer } = providers;
  if (mailer) every(SECOND / 2, 'the mailing of codes', () => mailDueCodes(db, mailer, clock));

  function enforceMail(): void {
    if (!mailer) throw new Refusal('unavailable', msg('The school has not set up email.'));
  }

  serve(accountRoutes.requestCode, async ({ body: { email }, reply }) => {
    enforceMail();
    const target = { email, purpose: 'sign_in' } as const;
    const subject = limitSubject(target);
    await countTry(
      db,
      {
        email,
        source: sourceOf(reply),
        subject,
        byAccount: codeLimits,
        byAddress: 'codeByAddress',
      },
      clock(),
    );
    await queueCode(db, target, clock());
  });

  serve(accountRoutes.verifyCode, async ({ body, reply }) => {
    const source = sourceOf(reply);
    const guess = { ...body, purpose: 'sign_in', source } as const;
    const signed = await spendCode(db, guess, clock(), (tx, user) =>
      startSignIn(tx, user, clock(), { byCode: true, source }),
    );
    if (!signed) throw new Refusal('wrong_credentials', WRONG_CODE, { code: t(WRONG_CODE) });
    return signed;
  });

  serve(accountRoutes.requestConfirmation, async ({ caller, request }) => {
    enforceMail();
    const target = toConfirm(await findUser(db, caller.id));
    if (!target) throw new Refusal('not_allowed', msg('Your address is already confirmed.'));
    await countAttempts(db, [['codeByAddress', request.ip], ...codeTallies(target)], clock());
    await queueCode(db, target, clock());
  });

  serve(accountRoutes.confirmEmail, async ({ caller, body, reply }) => {
    const user = await findUser(db, caller.id);
    const target = toConfirm(user);
    // The reply to the first try may have been lost.
    if (!target) return user;

    const guess = { ...body, ...target, source: sourceOf(reply) };
    const confirmed = await spendCode(db, guess, clock(), (tx, owner) => {
      const address = { email: target.email, emailConfirmedAt: iso(clock()) };
      return target.userId
        ? moveToAddress(tx, owner, address, clock())
        : changeUser(tx, owner.id, address);
    });
    if (!confirmed) throw invalidField('code', WRONG_CODE);
    return confirmed;
  });
}
