import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { counted } from '../../../components/ui/counted';
import { whenLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { useNow } from '../../../store/hooks';
import { useCancelForTimeOffMutation } from '../../../store/endpoints/timeOff';
import type { TimeOff } from '../../../types/timeOff';

/** A full week of names would push the two answers off a phone's screen. */
const MOST_NAMED = 6;

/** Lists the sessions inside some time off, and cancels them if the therapist agrees. */
export function useCancelSessions() {
  const confirm = useConfirm();
  const now = useNow();
  const [cancel, { error, isSuccess, reset }] = useCancelForTimeOffMutation();

  async function offer({ id, bookings }: TimeOff): Promise<void> {
    const sessions = counted(bookings.length, 'session');
    const lines = bookings
      .slice(0, MOST_NAMED)
      .map((each) => `${each.childName}: ${whenLabel(each.startAt, now)}`);
    if (bookings.length > MOST_NAMED) lines.push(`and ${bookings.length - MOST_NAMED} more`);
    const sure = await confirm({
      title: `Cancel ${sessions} in this time off?`,
      message: `${lines.join('\n')}\n\nEach family is told. This cannot be undone.`,
      yes: `Yes, cancel ${sessions}`,
      no: t('Keep for now'),
    });
    if (sure) await cancel({ params: { id } });
  }

  return { offer, error, isSuccess, reset };
}
