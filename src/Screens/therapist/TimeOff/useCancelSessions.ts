import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { whenLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { useCancelForTimeOffMutation } from '../../../store/endpoints/timeOff';
import { useNow } from '../../../store/hooks';
import type { TimeOff } from '../../../types/timeOff';

/** A full week of names would push the two answers off a phone's screen. */
const MOST_NAMED = 6;

/** Lists the sessions inside some time off, and cancels them if the therapist agrees. */
export function useCancelSessions() {
  const confirm = useConfirm();
  const now = useNow();
  const [cancel, { error, isSuccess, reset }] = useCancelForTimeOffMutation();

  async function offer({ id, bookings }: TimeOff): Promise<void> {
    const count = bookings.length;
    const lines = bookings.slice(0, MOST_NAMED).map((each) =>
      t('{child}: {when}', {
        child: each.childName ?? t('Deleted profile'),
        when: whenLabel(each.startAt, now),
      }),
    );
    if (count > MOST_NAMED)
      lines.push(t('{count, plural, other {and # more}}', { count: count - MOST_NAMED }));
    const sure = await confirm({
      title: t(
        '{count, plural, one {Cancel # session in this time off?} other {Cancel # sessions in this time off?}}',
        { count },
      ),
      message: [...lines, '', t('Each family is told. This cannot be undone.')].join('\n'),
      yes: t('{count, plural, one {Yes, cancel # session} other {Yes, cancel # sessions}}', {
        count,
      }),
      no: t('Keep for now'),
    });
    if (sure) await cancel({ params: { id } });
  }

  return { offer, error, isSuccess, reset };
}
