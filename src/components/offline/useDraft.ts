import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { copyOf } from '../ui/form/useRevisedForm';
import { SECOND } from '../../rules/time';
import { useAppDispatch, useAppSelector, useOnline } from '../../store/hooks';
import { draftQueued, draftTyped } from '../../store/state/draftsSlice';
import { sendDraft } from '../../store/offline/sendDraft';
import type { Draft } from '../../types/drafts';
import { useLeaveGuard } from '../navigation/useLeaveGuard';

/** On a connection that hangs, the form closes after this long and the draft goes on waiting. */
const PATIENCE = 5 * SECOND;

export const useStoredDraft = (id: string): Draft | undefined =>
  useAppSelector((state) => state.drafts.byId[id]);

/** A form's `key`. It starts again from what another tab has typed, which it would otherwise replace. */
export const useDraftEdition = (id: string): number =>
  useAppSelector((state) => state.drafts.editions[id] ?? 0);

/** The unsent ticket about a session. */
export const useDraftAbout = (bookingId: string | undefined): Draft | undefined =>
  useAppSelector(({ drafts }) =>
    Object.values(drafts.byId).find(
      (draft) => draft.kind === 'ticket' && bookingId && draft.values.bookingId === bookingId,
    ),
  );

/**
 * Keeps a form's values on the device as they are typed. Its function sends them, or queues them if
 * the server cannot be reached, and then calls `leave`. It throws the server's refusal.
 */
export function useDraft<Values extends FieldValues, Output>(
  { subscribe, getValues }: UseFormReturn<Values, unknown, Output>,
  id: string,
  toDraft: (values: Values) => Draft,
): (leave: (delivery: 'sent' | 'waiting') => void) => Promise<void> {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const onlyInMemory = useAppSelector(({ drafts }) => drafts.storageFailed && id in drafts.byId);
  const leaveUnasked = useLeaveGuard(onlyInMemory);
  const snapshot = useRef(() => copyOf(toDraft(getValues())));
  snapshot.current = () => copyOf(toDraft(getValues()));

  useEffect(() => {
    let last = JSON.stringify(snapshot.current());
    return subscribe({
      formState: { values: true },
      callback: () => {
        const draft = snapshot.current();
        if (JSON.stringify(draft) === last) return;
        last = JSON.stringify(draft);
        dispatch(draftTyped(draft));
      },
    });
  }, [dispatch, subscribe]);

  return async (leave) => {
    dispatch(draftQueued(snapshot.current()));
    let timer: ReturnType<typeof setTimeout> | undefined;
    const outwaited = new Promise<'waiting'>((resolve) => {
      timer = setTimeout(() => resolve('waiting'), online ? PATIENCE : 0);
    });
    const delivery = await Promise.race([dispatch(sendDraft(id)), outwaited]);
    clearTimeout(timer);
    if (typeof delivery !== 'string') throw delivery;
    leaveUnasked(() => leave(delivery));
  };
}
