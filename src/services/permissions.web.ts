import type { Permission, PermissionAnswer, Permissions } from '../types/permissions';

// A browser asks for a device at the moment that it is opened, and it gets no push.
const answerTo = async (permission: Permission): Promise<PermissionAnswer> =>
  permission === 'notifications' ? 'denied' : 'granted';

export const permissions: Permissions = { check: answerTo, request: answerTo };
