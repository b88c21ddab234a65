import { CODE_MINUTES } from '../../../src/types/accounts';
import type { Mail } from '../../providers/mail/Mailer';
import type { CodeTarget } from './codeRequests';

const wording = {
  sign_in: { subject: 'Your sign-in code', use: 'sign in' },
  confirm: { subject: 'Confirm your email address', use: 'confirm your email address' },
  new_address: {
    subject: 'Confirm your new email address',
    use: 'move your account to this address',
  },
};

/** Names nobody, since the address may be a stranger's. */
export function codeMail({ email, purpose }: CodeTarget, code: string): Mail {
  const { subject, use } = wording[purpose];
  const paragraphs = [
    `Enter this code in Online Kids Therapy to ${use}:`,
    code,
    `It works once, for ${CODE_MINUTES} minutes. The school will never ask you for it.`,
    'If you did not ask for a code, you can ignore this email.',
  ];
  return { to: email, subject, text: `${paragraphs.join('\n\n')}\n` };
}

export const oldAddressMail = (email: string): Mail => ({
  to: email,
  subject: 'Your email address was changed',
  text:
    'Your Online Kids Therapy account has moved to another email address.\n\n' +
    'If you did not do this, tell the school at once.\n',
});
