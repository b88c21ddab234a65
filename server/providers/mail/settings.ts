import { resolve } from 'node:path';
import { unescape } from 'node:querystring';
import * as z from 'zod';
import { email } from '../../../src/types/accounts';

const URL_HINT =
  'must be an address such as smtps://user:password@host, with signs in the password percent-encoded.';
const FROM_HINT =
  'must be an address, or a name and one, such as Oak School <therapy@example.org>.';
const DEFAULT_NAME = 'Online Kids Therapy';

export interface SmtpServer {
  host: string;
  port: number;
  /** TLS from the first byte, rather than after STARTTLS. */
  secure: boolean;
  auth?: { user: string; pass: string };
}

export type MailSettings = { from: { name: string; address: string } } & (
  { smtp: SmtpServer } | { folder: string }
);

const smtpServer = z
  .url({ protocol: /^smtps?$/, hostname: /./, error: URL_HINT })
  .transform((value) => new URL(value))
  .refine((url) => url.pathname.length <= 1 && !url.search && !url.hash, URL_HINT)
  .transform(({ protocol, hostname, port, username, password }): SmtpServer => {
    const secure = protocol === 'smtps:';
    return {
      host: hostname.replace(/^\[|\]$/g, ''),
      port: Number(port) || (secure ? 465 : 587),
      secure,
      auth: username ? { user: unescape(username), pass: unescape(password) } : undefined,
    };
  });

const isAddress = (value: string | undefined): value is string => email.safeParse(value).success;

const sender = z
  .string()
  .transform((value) => {
    const [, name, address = value] = /^"?(.*?)"?\s*<(.*)>$/.exec(value.trim()) ?? [];
    return { name: name || DEFAULT_NAME, address: address.trim() };
  })
  .refine(({ address }) => isAddress(address), FROM_HINT);

/** Most mail servers let an account send only as itself. */
function defaultAddress(smtp: SmtpServer | undefined, publicUrl = ''): string {
  if (isAddress(smtp?.auth?.user)) return smtp.auth.user;
  return `no-reply@${URL.canParse(publicUrl) ? new URL(publicUrl).hostname : 'localhost'}`;
}

export const mailSettings = z
  .object({
    SMTP_URL: smtpServer.optional(),
    MAIL_DIR: z.string().optional(),
    MAIL_FROM: sender.optional(),
    PUBLIC_URL: z.string().optional(),
  })
  .refine(({ SMTP_URL, MAIL_DIR }) => !(SMTP_URL && MAIL_DIR), {
    path: ['MAIL_DIR'],
    error: 'cannot be set together with SMTP_URL. Remove one of them.',
  })
  .transform(({ SMTP_URL: smtp, MAIL_DIR, MAIL_FROM, PUBLIC_URL }): { mail?: MailSettings } => {
    const from = MAIL_FROM ?? { name: DEFAULT_NAME, address: defaultAddress(smtp, PUBLIC_URL) };
    if (smtp) return { mail: { from, smtp } };
    return MAIL_DIR ? { mail: { from, folder: resolve(MAIL_DIR) } } : {};
  });
