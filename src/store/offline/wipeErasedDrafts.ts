import { deletionRoutes, MAX_ASKED_ABOUT } from '../../types/deletion';
import type { Draft } from '../../types/drafts';
import { ask } from '../ask';
import type { Thunk } from '../Thunk';
import { draftErased } from '../state/draftsSlice';
import { ticketIdOf } from './replyDraftId';

/** The session or the ticket that a draft is written for. A new ticket is its writer's own. */
function subjectOf({ id, kind }: Draft): string | undefined {
  if (kind === 'ticket') return undefined;
  return kind === 'reply' ? ticketIdOf(id) : id;
}

/** A deletion reaches what others have typed about the family too. */
export const wipeErasedDrafts = (): Thunk => async (dispatch, getState) => {
  const drafts = Object.values(getState().drafts.byId);
  const ids = drafts.flatMap((draft) => subjectOf(draft) ?? []).slice(0, MAX_ASKED_ABOUT);
  if (ids.length === 0) return;
  const erased = await dispatch(ask(deletionRoutes.findErased, { body: { ids } })).catch(
    () => undefined,
  );
  for (const draft of drafts) {
    if (erased?.ids.some((id) => id === subjectOf(draft))) dispatch(draftErased(draft));
  }
};
