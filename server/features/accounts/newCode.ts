import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../../src/types/accounts';

export const newCode = (): string =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
