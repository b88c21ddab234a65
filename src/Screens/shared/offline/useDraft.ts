import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { draftPut } from '../../../store/offline/draftsSlice';
import { sendDraft } from '../../../store/offline/sendDraft';
import type { Draft } from '../../../types/drafts';
import { useLeaveGuard } from '../useLeaveGuard';

export const useStoredDraft = (id: string): Draft | undefined =>
  useAppSelector((state) => state.drafts.byId[id]);

/**
 * Keeps a form's values on the device as they are typed. Its function sends them, or queues them if
 * the server cannot be reached, and then calls `leave`. It throws the server's refusal.
 */
export function useDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { id, kind, title }: Pick<Draft, 'id' | 'kind' | 'title'>,
): (outgoing: NonNullable<Draft['outgoing']>, leave: () => void) => Promise<void> {
  const dispatch = useAppDispatch();
  const onlyInMemory = useAppSelector(({ drafts }) => drafts.storageFailed && id in drafts.byId);
  const leaveUnasked = useLeaveGuard(onlyInMemory);
  const { subscribe, getValues } = form;

  useEffect(() => {
    let last = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: () => {
        const typed = JSON.stringify(getValues());
        if (typed !== last) dispatch(draftPut({ id, kind, title, values: JSON.parse(typed) }));
        last = typed;
      },
    });
  }, [dispatch, subscribe, getValues, id, kind, title]);

  return async (outgoing, leave) => {
    // A copy, since the store freezes what it holds and the form goes on changing its own.
    const draft: Draft = JSON.parse(
      JSON.stringify({ id, kind, title, values: getValues(), outgoing }),
    );
    dispatch(draftPut(draft));
    const delivery = await dispatch(sendDraft(draft));
    if (typeof delivery !== 'string') throw delivery;
    leaveUnasked(leave);
  };
}
