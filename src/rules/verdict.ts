import type { Message } from '../locales/messages';
import type { Verdict } from '../types/errors';

export const allowed: Verdict = { allowed: true };

export const refused = (reason: Message): Verdict => ({ allowed: false, reason });
