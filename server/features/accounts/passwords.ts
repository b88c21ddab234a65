import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accents, so both sides are normalised.

/** Argon2id with the library's defaults: 19 MiB, two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** With no account it does the same work, so that the delay does not tell who has one. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
