import type { PushService } from '../types/push';

/** Browsers get no push. */
export const pushService = (): PushService | undefined => undefined;
