import { sql } from 'drizzle-orm';
import { HOUR } from '../../../src/rules/time';
import { accountRoutes, type Signed, type User } from '../../../src/types/accounts';
import type { Tx } from '../../platform/database/openDatabase';
import type { Feature } from '../../platform/Feature';
import { countAttempt, forgiveAttempt } from './attempts';
import { changePassword, replacePassword } from './changePassword';
import { offerConfirmation } from './codeRequests';
import { correctEmail } from './correctEmail';
import { spendLink } from './links';
import { logIn } from './logIn';
import { hashPassword } from './passwords';
import { removeExpired } from './removeExpired';
import { users } from './schema';
import { serveCodes } from './serveCodes';
import { endSignIn, refreshSignIn, startSignIn } from './signIns';
import { changeName, createUser, findUser } from './users';

export const accountsFeature: Feature = (context) => {
  const { db, clock, providers, serve, every } = context;
  every(HOUR, 'the removal of expired sign-ins', () => removeExpired(db, clock()));
  serveCodes(context);

  async function welcome(tx: Tx, user: User): Promise<Signed> {
    if (providers.mailer) await offerConfirmation(tx, user.email, clock());
    return startSignIn(tx, user, clock());
  }

  serve(accountRoutes.setup, async ({ body: { token, password, ...details }, request }) => {
    await countAttempt(db, 'linkByAddress', request.ip, clock());
    const passwordHash = await hashPassword(password);
    return db.transaction(async (tx) => {
      await spendLink(tx, 'setup', token, clock());
      const admin = await createUser(tx, { ...details, role: 'admin', passwordHash }, clock());
      await forgiveAttempt(tx, 'linkByAddress', request.ip);
      return welcome(tx, admin);
    });
  });

  serve(accountRoutes.register, async ({ body: { password, ...details }, request }) => {
    await countAttempt(db, 'signUpByAddress', request.ip, clock());
    const passwordHash = await hashPassword(password);
    return db.transaction(async (tx) => {
      const user = await createUser(tx, { ...details, passwordHash }, clock());
      return welcome(tx, user);
    });
  });

  serve(accountRoutes.login, ({ body, request }) =>
    logIn(db, { ...body, address: request.ip }, clock()),
  );

  serve(accountRoutes.refresh, ({ body }) => refreshSignIn(db, body, clock()));

  serve(accountRoutes.logout, ({ body }) => endSignIn(db, body.refreshToken));

  serve(accountRoutes.resetPassword, async ({ body, request }) => {
    await countAttempt(db, 'linkByAddress', request.ip, clock());
    const passwordHash = await hashPassword(body.password);
    return db.transaction(async (tx) => {
      const { userId } = await spendLink(tx, 'password', body.token, clock());
      const user = await replacePassword(tx, sql`${users.id} = ${userId}`, passwordHash);
      await forgiveAttempt(tx, 'linkByAddress', request.ip);
      return startSignIn(tx, user, clock());
    });
  });

  serve(accountRoutes.changePassword, ({ caller, body }) =>
    changePassword(db, caller, body, clock()),
  );

  serve(accountRoutes.correctEmail, ({ caller, body }) =>
    correctEmail(db, caller, { ...body, canMail: Boolean(providers.mailer) }, clock()),
  );

  serve(accountRoutes.me, ({ caller }) => findUser(db, caller.id));

  serve(accountRoutes.changeName, ({ caller, body }) =>
    changeName(db, caller.id, body.displayName),
  );
};
