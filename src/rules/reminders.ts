import type { Notification, NotificationKind } from '../types/notifications';
import { HOUR } from './time';

export const reminderKinds: NotificationKind[] = ['reminder_24h', 'reminder_15m'];

/** This long after its session starts, a reminder is neither shown nor counted as unread. */
export const REMINDER_SPENT_AFTER = HOUR;

export const isSpentReminder = ({ kind, sessionAt }: Notification, now: number): boolean =>
  reminderKinds.includes(kind) &&
  sessionAt !== undefined &&
  now > Date.parse(sessionAt) + REMINDER_SPENT_AFTER;
