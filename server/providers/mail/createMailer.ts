import { createTransport } from 'nodemailer';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Mailer } from './Mailer';
import type { MailSettings } from './settings';

export function createMailer(settings: MailSettings): Mailer {
  const { from } = settings;
  if ('smtpUrl' in settings) {
    const smtp = createTransport(settings.smtpUrl);
    return { send: async (mail) => void (await smtp.sendMail({ from, ...mail })) };
  }
  const composer = createTransport({ streamTransport: true, buffer: true });
  return {
    async send(mail) {
      const { message } = await composer.sendMail({ from, ...mail });
      await mkdir(settings.folder, { recursive: true, mode: 0o700 });
      await writeFile(join(settings.folder, `${randomUUID()}.eml`), message);
    },
  };
}
