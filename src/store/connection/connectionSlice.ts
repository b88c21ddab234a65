import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Contact } from './transport';

/** Whether our server answered last time, which matters more than whether there is a network. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, hasNetwork: true, outdated: false },
  reducers: {
    networkSeen(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
      if (!payload) state.online = false;
    },
    /** An app that is too old for its server carries on as it does offline, keeping its drafts. */
    connectionSeen(state, { payload }: PayloadAction<Contact>) {
      state.online = payload.serverTime !== null && !payload.outdated;
      if (payload.serverTime !== null) state.outdated = payload.outdated;
    },
  },
});

export const { connectionSeen, networkSeen } = connectionSlice.actions;
