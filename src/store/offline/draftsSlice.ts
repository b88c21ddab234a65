import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../../types/drafts';
import { signedOut } from '../authSlice';

export type Drafts = Record<string, Draft>;

const initialState = { byId: {} as Drafts, storageFailed: false };

/** The signed-in user's drafts, and nobody else's. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored(state, { payload }: PayloadAction<Drafts | undefined>) {
      state.byId = payload ?? {};
    },
    draftPut(state, { payload }: PayloadAction<Draft>) {
      state.byId[payload.id] = payload;
    },
    draftDropped(state, { payload }: PayloadAction<string>) {
      delete state.byId[payload];
    },
    draftStorageFailed(state) {
      state.storageFailed = true;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { draftsRestored, draftPut, draftDropped, draftStorageFailed } = draftsSlice.actions;
