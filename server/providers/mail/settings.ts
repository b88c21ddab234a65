import { resolve } from 'node:path';
import * as z from 'zod';

export type MailSettings = { from: string } & ({ smtpUrl: string } | { folder: string });

export const mailSettings = z
  .object({
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an address such as smtps://user:pass@host.' })
      .optional(),
    MAIL_DIR: z.string().optional(),
    MAIL_FROM: z.string().default('no-reply@localhost'),
  })
  .transform(({ SMTP_URL, MAIL_DIR, MAIL_FROM: from }): { mail?: MailSettings } => {
    if (SMTP_URL) return { mail: { from, smtpUrl: SMTP_URL } };
    return MAIL_DIR ? { mail: { from, folder: resolve(MAIL_DIR) } } : {};
  });
