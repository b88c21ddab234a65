import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Progress } from '../../types/notes';
import { signedOut } from '../authSlice';
import { bookingsApi } from '../bookings';
import { childrenApi } from '../children';
import { notesApi } from '../notes';
import { therapistsApi } from '../therapists';
import type { Saved } from './Saved';

const initialState: Saved = { progress: {} };

/** An answer that says nothing new changes nothing, so that nothing is written or redrawn. */
const merge = (state: Saved, change: Partial<Saved>): Saved =>
  copyWithStructuralSharing(current(state), { ...current(state), ...change });

/** The pages that came, and after them whatever older notes were already saved. */
function joined(pages: Progress[], earlier: Progress | undefined): Progress {
  const notes = pages.flatMap((page) => page.notes);
  const oldest = (pages.at(-1)?.nextCursor && notes.at(-1)?.sessionAt) || '';
  return {
    goals: pages[0]?.goals ?? [],
    notes: [...notes, ...(earlier?.notes.filter((note) => note.sessionAt < oldest) ?? [])],
    scores: [
      ...(earlier?.scores.filter((score) => score.recordedAt < oldest) ?? []),
      ...[...pages].reverse().flatMap((page) => page.scores),
    ],
  };
}

// RTK Query's own slice is not stored, since it drops data on expiry and invalidation.
export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    savedRestored: (_, { payload }: PayloadAction<Saved | undefined>) => payload ?? initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(therapistsApi.endpoints.myProfile.matchFulfilled, (state, { payload }) =>
        payload.status === 'approved'
          ? merge(state, { profile: payload })
          : { ...initialState, profile: payload },
      )
      .addMatcher(childrenApi.endpoints.children.matchFulfilled, (state, { payload }) => {
        const stillOpen = Object.entries(current(state).progress).filter(([id]) =>
          payload.items.some((child) => child.id === id),
        );
        return merge(state, { children: payload.items, progress: Object.fromEntries(stillOpen) });
      })
      .addMatcher(bookingsApi.endpoints.bookings.matchFulfilled, (state, { payload, meta }) => {
        const { view, childId } = meta.arg.originalArgs.query;
        if ((view !== 'current' && view !== 'past') || childId) return state;
        return merge(state, { [view]: payload.pages.flatMap((page) => page.items) });
      })
      .addMatcher(bookingsApi.endpoints.clients.matchFulfilled, (state, { payload }) =>
        merge(state, { clients: payload.items }),
      )
      .addMatcher(notesApi.endpoints.progress.matchFulfilled, (state, { payload, meta }) => {
        const { id } = meta.arg.originalArgs.params;
        const { progress } = current(state);
        return merge(state, {
          progress: { ...progress, [id]: joined(payload.pages, progress[id]) },
        });
      }),
});

export const { savedRestored } = savedSlice.actions;
