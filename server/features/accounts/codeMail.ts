import { msg, t } from '../../../src/locales/messages';
import { CODE_MINUTES } from '../../../src/types/accounts';
import type { Mail } from '../../providers/mail/Mailer';
import type { CodeTarget } from './codeRequests';

const wording = {
  sign_in: {
    subject: msg('Your sign-in code'),
    use: msg('Enter this code in Online Kids Therapy to sign in:'),
  },
  confirm: {
    subject: msg('Confirm your email address'),
    use: msg('Enter this code in Online Kids Therapy to confirm your email address:'),
  },
  new_address: {
    subject: msg('Confirm your new email address'),
    use: msg('Enter this code in Online Kids Therapy to move your account to this address:'),
  },
};

/** Names nobody, since the address may be a stranger's. */
export function codeMail({ email, purpose }: CodeTarget, code: string): Mail {
  const { subject, use } = wording[purpose];
  const paragraphs = [
    t(use),
    code,
    t(
      'It works once, for {minutes, plural, one {# minute} other {# minutes}}. The school will never ask you for it.',
      { minutes: CODE_MINUTES },
    ),
    t('If you did not ask for a code, you can ignore this email.'),
  ];
  return { to: email, subject: t(subject), text: `${paragraphs.join('\n\n')}\n` };
}

export const oldAddressMail = (email: string): Mail => ({
  to: email,
  subject: t('Your email address was changed'),
  text: [
    t('Your Online Kids Therapy account has moved to another email address.'),
    '',
    t('If you did not do this, tell the school at once.'),
    '',
  ].join('\n'),
});
