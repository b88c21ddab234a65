import { DELETION_DAYS } from '../types/deletion';
import { DAY } from './time';

export const deletionDueAt = (requestedAt: string): number =>
  Date.parse(requestedAt) + DELETION_DAYS * DAY;

/** A part of a day counts as one. Zero or less means that the request is overdue. */
export const daysLeft = (requestedAt: string, now: number): number =>
  Math.min(DELETION_DAYS, Math.ceil((deletionDueAt(requestedAt) - now) / DAY));
