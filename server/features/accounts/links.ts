import { and, eq, gt, sql } from 'drizzle-orm';
import { DAY } from '../../../src/rules/time';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { Refusal } from '../../platform/Refusal';
import { digest, newSecret } from '../../platform/secrets';
import { oneTimeLinks, users } from './schema';

const LINK_LIFE = DAY;

type Link = typeof oneTimeLinks.$inferSelect;

const spentLink = (): Refusal =>
  new Refusal('not_allowed', 'This link has expired or was already used. Ask for a new one.');

const hasAdmin = async (db: Db | Tx): Promise<boolean> =>
  (await db.$count(users, eq(users.role, 'admin'))) > 0;

async function createToken(
  db: Db,
  link: Pick<Link, 'purpose' | 'userId'>,
  now: number,
): Promise<string> {
  const token = newSecret();
  const expiresAt = iso(now + LINK_LIFE);
  await db.insert(oneTimeLinks).values({ ...link, tokenHash: digest(token), expiresAt });
  return token;
}

/** The path of a link that creates the first admin, or null when there is one. */
export async function createSetupLink(db: Db, now: number): Promise<string | null> {
  if (await hasAdmin(db)) return null;
  return `/setup?token=${await createToken(db, { purpose: 'setup', userId: null }, now)}`;
}

/** The path of a link that sets a new password, or null when no account has that address. */
export async function createPasswordLink(
  db: Db,
  email: string,
  now: number,
): Promise<string | null> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email.trim().toLowerCase()));
  if (!user) return null;
  return `/reset?token=${await createToken(db, { purpose: 'password', userId: user.id }, now)}`;
}

/** Uses up a link, and with it every other link for the same purpose and user. */
export async function spendLink(
  tx: Tx,
  purpose: Link['purpose'],
  token: string,
  now: number,
): Promise<Link> {
  // Links are rare, so they simply take turns: two of them cannot both make a first admin.
  await tx.execute(sql`lock table ${oneTimeLinks} in exclusive mode`);
  const samePurpose = eq(oneTimeLinks.purpose, purpose);
  const [link] = await tx
    .select()
    .from(oneTimeLinks)
    .where(
      and(
        samePurpose,
        eq(oneTimeLinks.tokenHash, digest(token)),
        gt(oneTimeLinks.expiresAt, iso(now)),
      ),
    );
  if (!link || (purpose === 'setup' && (await hasAdmin(tx)))) throw spentLink();
  await tx
    .delete(oneTimeLinks)
    .where(and(samePurpose, link.userId ? eq(oneTimeLinks.userId, link.userId) : undefined));
  return link;
}
