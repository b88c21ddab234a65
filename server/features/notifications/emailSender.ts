import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { t } from '../../../src/locales/messages';
import type { Db } from '../../platform/database/Db';
import type { Mail, Mailer } from '../../providers/mail/Mailer';
import { users } from '../../tables/accounts';
import { notificationPreferences } from '../../tables/notifications';
import type { DueNotification, Failure, Sender } from './dispatch';
import { kinds } from './kinds';
import { wants } from './preferences';

async function addressesOf(db: Db, userIds: string[]): Promise<Map<string, string>> {
  const found = await db
    .select({ id: users.id, email: users.email })
    .from(users)
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, users.id))
    .where(and(inArray(users.id, userIds), isNotNull(users.emailConfirmedAt), wants('email')));
  return new Map(found.map(({ id, email }) => [id, email]));
}

function mailAbout({ kind }: DueNotification, to: string, publicUrl: string | undefined): Mail {
  const [title, body] = [t(kinds[kind].title), t(kinds[kind].body)];
  const paragraphs = [
    t('{title}. {body}', { title, body }),
    ...(publicUrl ? [`${publicUrl}/notifications`] : []),
    t('You can turn these emails off in Settings in Online Kids Therapy.'),
  ];
  return {
    to,
    subject: t('{title} · Online Kids Therapy', { title }),
    text: paragraphs.join('\n\n'),
  };
}

// An error's message may quote the address, so only its code is logged.
const reasonFor = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : 'not accepted';

export function emailSender(db: Db, mailer: Mailer | undefined, publicUrl?: string): Sender {
  return {
    channel: 'email',
    // Mail servers allow a client few connections.
    batch: 5,
    async send(rows) {
      if (!mailer) return [];
      const userIds = rows.map(({ userId }) => userId);
      const addresses = await addressesOf(db, userIds);
      const failures: Failure[] = [];
      await Promise.all(
        rows.map(async (row) => {
          const to = addresses.get(row.userId);
          if (!to) return;
          await mailer
            .send(mailAbout(row, to, publicUrl))
            .catch((error) => failures.push({ row, reason: reasonFor(error) }));
        }),
      );
      return failures;
    },
  };
}
