import { t } from '../../locales/messages';
import { daysLeft, deletionDueAt } from '../../rules/deletion';
import { localDate, longDateLabel } from '../ui/times';

/** "12 days left" or "Overdue" */
export function daysLeftLabel(requestedAt: string, now: number): string {
  const days = daysLeft(requestedAt, now);
  return days > 0
    ? t('{days, plural, one {# day left} other {# days left}}', { days })
    : t('Overdue');
}

/** "Wednesday 31 March" */
export const dueDateLabel = (requestedAt: string, now: number): string =>
  longDateLabel(localDate(deletionDueAt(requestedAt)), now);
