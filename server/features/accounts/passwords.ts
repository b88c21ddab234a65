import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { msg } from '../../../src/locales/messages';
import { plainDigits } from '../../../src/types/typedText';
import { invalidField } from '../../platform/Refusal';

const common = new Set(dictionary['passwords-common']);
/** The list leaves out what is plain to see, such as `88888888` and `abcdabcd`. */
const REPEATS = /^(.{1,4})\1+$/u;

// Keyboards differ in how they compose accents, so both sides are normalised.
/** Argon2id with the library's defaults: 19 MiB, two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

export async function hashNewPassword(password: string): Promise<string> {
  const plain = plainDigits(password).normalize('NFKC').toLowerCase();
  if (common.has(plain) || REPEATS.test(plain)) {
    throw invalidField(
      'password',
      msg('That password is too easy to guess. Try three unrelated words.'),
    );
  }
  return hashPassword(password);
}

/** With no account it does the same work, so that the delay does not tell who has one. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
