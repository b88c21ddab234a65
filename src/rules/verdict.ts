import type { Verdict } from '../types/errors';

export const allowed: Verdict = { allowed: true };

export const refused = (reason: string): Verdict => ({ allowed: false, reason });
