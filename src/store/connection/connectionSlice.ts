import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whether our server answered last time, which matters more than whether there is a network. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, hasNetwork: true },
  reducers: {
    networkSeen(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
      if (!payload) state.online = false;
    },
    connectionSeen(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
});

export const { connectionSeen, networkSeen } = connectionSlice.actions;
