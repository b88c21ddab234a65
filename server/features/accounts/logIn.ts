import { and, eq } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import type { Signed } from '../../../src/types/accounts';
import type { Db } from '../../platform/database/Db';
import { Refusal } from '../../platform/Refusal';
import { users } from '../../tables/accounts';
import { passwordMatches } from './passwords';
import { startSignIn } from './signIns';
import { countTry, type Source } from './sources';
import { userColumns } from './users';

const wrongCredentials = (): Refusal =>
  new Refusal('wrong_credentials', msg('That email address and password do not match.'));

export async function logIn(
  db: Db,
  { email, password, source }: { email: string; password: string; source: Source },
  now: number,
): Promise<Signed> {
  const forgive = await countTry(
    db,
    { email, source, subject: email, byAccount: ['signInByAccount'], byAddress: 'signInByAddress' },
    now,
  );
  const [account] = await db.select().from(users).where(eq(users.email, email));
  const matches = await passwordMatches(account?.passwordHash, password);
  if (!account || !matches) throw wrongCredentials();

  return db.transaction(async (tx) => {
    // The password may have been reset while it was being checked.
    const [user] = await tx
      .select(userColumns)
      .from(users)
      .where(and(eq(users.id, account.id), eq(users.passwordHash, account.passwordHash)))
      .for('share');
    if (!user) throw wrongCredentials();
    await forgive(tx);
    return startSignIn(tx, user, now, { source });
  });
}
