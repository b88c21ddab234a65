import type { Draft, DraftKind } from '../../types/drafts';
import type { ApiFailure } from '../../types/errors';
import { noteRoutes } from '../../types/notes';
import type { Route } from '../../types/route';
import { ticketRoutes } from '../../types/tickets';
import { api, type Tag } from '../api';
import type { Thunk } from '../Thunk';
import { draftDropped, draftPut } from './draftsSlice';

/** Each route is harmless to repeat, so a draft whose reply was lost is saved once. */
const kinds: Record<DraftKind, { route: Route; changes: Tag[] }> = {
  note: { route: noteRoutes.saveNote, changes: ['Notes', 'Bookings', 'Children'] },
  ticket: { route: ticketRoutes.createTicket, changes: ['Tickets'] },
  reply: { route: ticketRoutes.replyToTicket, changes: ['Tickets'] },
};

const WORTH_RETRYING: ApiFailure['code'][] = [
  'offline',
  'unavailable',
  'internal',
  'rate_limited',
  'unauthenticated',
];

export type Delivery = 'sent' | 'waiting' | ApiFailure;

export const sendDraft =
  (draft: Draft): Thunk<Delivery> =>
  async (dispatch, getState, { client }) => {
    const { route, changes } = kinds[draft.kind];
    const { error } = await client.send({ route, ...draft.outgoing });
    if (error && WORTH_RETRYING.includes(error.code)) return 'waiting';

    // What was typed while this was on its way is a newer draft, and stays.
    if (getState().drafts.byId[draft.id] === draft) {
      const { outgoing, ...unsent } = draft;
      dispatch(error ? draftPut({ ...unsent, refusal: error.message }) : draftDropped(draft.id));
    }
    dispatch(api.util.invalidateTags(changes));
    return error ?? 'sent';
  };

export const sendWaitingDrafts = (): Thunk => async (dispatch, getState) => {
  for (const id of Object.keys(getState().drafts.byId)) {
    const draft = getState().drafts.byId[id];
    if (draft?.outgoing) await dispatch(sendDraft(draft));
  }
};
