import { useCallback, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { draftPut } from '../../../store/offline/draftsSlice';
import { sendDraft } from '../../../store/offline/sendDraft';
import type { Draft } from '../../../types/drafts';
import { useLeaveGuard } from '../useLeaveGuard';

export const useStoredDraft = (id: string): Draft | undefined =>
  useAppSelector((state) => state.drafts.byId[id]);

interface Naming<Values> extends Pick<Draft, 'id' | 'kind'> {
  /** A function, where the title is among what is typed. */
  title: string | ((values: Values) => string);
}

/**
 * Keeps a form's values on the device as they are typed. Its function sends them, or queues them if
 * the server cannot be reached, and then calls `leave`. It throws the server's refusal.
 */
export function useDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { id, kind, title }: Naming<Values>,
): (
  outgoing: NonNullable<Draft['outgoing']>,
  leave: (delivery: 'sent' | 'waiting') => void,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const onlyInMemory = useAppSelector(({ drafts }) => drafts.storageFailed && id in drafts.byId);
  const leaveUnasked = useLeaveGuard(onlyInMemory);
  const { subscribe, getValues } = form;

  // A copy, since the store freezes what it holds and the form goes on changing its own.
  const snapshot = useCallback(
    (outgoing?: Draft['outgoing']): Draft => {
      const values = getValues();
      const name = typeof title === 'string' ? title : title(values);
      return JSON.parse(JSON.stringify({ id, kind, title: name, values, outgoing }));
    },
    [getValues, id, kind, title],
  );

  useEffect(() => {
    let last = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: () => {
        const typed = JSON.stringify(getValues());
        if (typed !== last) dispatch(draftPut(snapshot()));
        last = typed;
      },
    });
  }, [dispatch, subscribe, getValues, snapshot]);

  return async (outgoing, leave) => {
    const draft = snapshot(outgoing);
    dispatch(draftPut(draft));
    const delivery = await dispatch(sendDraft(draft));
    if (typeof delivery !== 'string') throw delivery;
    leaveUnasked(() => leave(delivery));
  };
}
