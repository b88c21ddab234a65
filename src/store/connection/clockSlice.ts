import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SECOND } from '../../rules/time';

// Smaller differences are network delay, and following them would redraw every screen.
const TOLERANCE = 2 * SECOND;

/** How far the server's clock is ahead of this device's, which may be wrong. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offset: 0 },
  reducers: {
    clockOffsetSeen(state, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - state.offset) > TOLERANCE) state.offset = payload;
    },
  },
});

export const { clockOffsetSeen } = clockSlice.actions;
