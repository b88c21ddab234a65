import type { Mail, Mailer } from '../../server/providers/mail/Mailer';

export interface Mailbox {
  /** Runs the background jobs, and returns all that `address` has had, oldest first. */
  to(address: string): Promise<Mail[]>;
  /** The code in the latest mail to `address`. */
  codeFor(address: string): Promise<string>;
  /** While it is down, every mail is refused. */
  setDown(down: boolean): Promise<void>;
}

export function createMailbox(runJobs: () => Promise<void>): { mailbox: Mailbox; mailer: Mailer } {
  const mails: Mail[] = [];
  let isDown = false;

  const mailbox: Mailbox = {
    async to(address) {
      await runJobs();
      return mails.filter((mail) => mail.to === address);
    },
    async codeFor(address) {
      const code = (await mailbox.to(address)).at(-1)?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${address}.`);
      return code;
    },
    setDown: async (down) => void (isDown = down),
  };

  async function send(mail: Mail): Promise<void> {
    if (isDown) throw new Error('The mail server is down.');
    mails.push(mail);
  }

  return { mailbox, mailer: { send } };
}
