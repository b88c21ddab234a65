import { t } from '../../locales/messages';
import { useSetOutcomeMutation } from '../../store/endpoints/bookings';
import type { OutcomeInput, Session } from '../../types/bookings';
import { useToast } from '../ui/ToastProvider';
import { outcomeLabels } from './attendance';

/** Its function throws the server's refusal. */
export function useRecordOutcome({ id, revision }: Session) {
  const toast = useToast();
  const [send, sending] = useSetOutcomeMutation();

  async function record(input: Omit<OutcomeInput, 'baseRevision'>): Promise<void> {
    await send({ params: { id }, body: { ...input, baseRevision: revision } }).unwrap();
    toast(t('Recorded: {outcome}.', { outcome: t(outcomeLabels[input.outcome]) }));
  }

  return { record, sending };
}
