import { t } from '../../locales/messages';
import { daysLeft, deletionDueAt } from '../../rules/deletion';
import { counted } from '../ui/counted';
import { localDate, longDateLabel } from '../ui/times';

/** "12 days left" or "Overdue" */
export function daysLeftLabel(requestedAt: string, now: number): string {
  const days = daysLeft(requestedAt, now);
  return days > 0 ? `${counted(days, 'day')} left` : t('Overdue');
}

/** "Wednesday 31 March" */
export const dueDateLabel = (requestedAt: string, now: number): string =>
  longDateLabel(localDate(deletionDueAt(requestedAt)), now);
