import { eq, sql } from 'drizzle-orm';
import { HOUR } from '../../../src/rules/time';
import { accountRoutes } from '../../../src/types/accounts';
import type { Feature } from '../../platform/Feature';
import { found } from '../../platform/Refusal';
import { clearAttempts, countAttempt, forgiveAttempt } from './attempts';
import { spendLink } from './links';
import { logIn } from './logIn';
import { hashPassword } from './passwords';
import { removeExpired } from './removeExpired';
import { signIns, users } from './schema';
import { endSignIn, refreshSignIn, startSignIn } from './signIns';
import { createUser, userColumns } from './users';

export const accountsFeature: Feature = ({ db, clock, serve }) => {
  // Rows that expire are made by these routes, so the same routes clear them away.
  let nextTidy = 0;
  async function tidyHourly(): Promise<void> {
    if (clock() < nextTidy) return;
    nextTidy = clock() + HOUR;
    await removeExpired(db, clock());
  }

  serve(accountRoutes.setup, async ({ body: { token, password, ...details }, request }) => {
    await countAttempt(db, 'linkByAddress', request.ip, clock());
    const passwordHash = await hashPassword(password);
    return db.transaction(async (tx) => {
      await spendLink(tx, 'setup', token, clock());
      const admin = await createUser(tx, { ...details, role: 'admin', passwordHash }, clock());
      await forgiveAttempt(tx, 'linkByAddress', request.ip);
      return startSignIn(tx, admin, clock());
    });
  });

  serve(accountRoutes.register, async ({ body: { password, ...details }, request }) => {
    await countAttempt(db, 'signUpByAddress', request.ip, clock());
    const passwordHash = await hashPassword(password);
    return db.transaction(async (tx) => {
      const user = await createUser(tx, { ...details, passwordHash }, clock());
      return startSignIn(tx, user, clock());
    });
  });

  serve(accountRoutes.login, async ({ body, request }) => {
    await tidyHourly();
    return logIn(db, { ...body, address: request.ip }, clock());
  });

  serve(accountRoutes.refresh, async ({ body }) => {
    await tidyHourly();
    return refreshSignIn(db, body.refreshToken, clock());
  });

  serve(accountRoutes.logout, ({ body }) => endSignIn(db, body.refreshToken));

  serve(accountRoutes.resetPassword, async ({ body, request }) => {
    await countAttempt(db, 'linkByAddress', request.ip, clock());
    const passwordHash = await hashPassword(body.password);
    return db.transaction(async (tx) => {
      const { userId } = await spendLink(tx, 'password', body.token, clock());
      const changed = await tx
        .update(users)
        .set({ passwordHash })
        .where(sql`${users.id} = ${userId}`)
        .returning(userColumns);
      const user = found(changed, 'account');
      await tx.delete(signIns).where(eq(signIns.userId, user.id));
      await forgiveAttempt(tx, 'linkByAddress', request.ip);
      await clearAttempts(tx, 'signInByAccount', user.email);
      return startSignIn(tx, user, clock());
    });
  });

  serve(accountRoutes.me, async ({ caller }) =>
    found(await db.select(userColumns).from(users).where(eq(users.id, caller.id)), 'account'),
  );
};
