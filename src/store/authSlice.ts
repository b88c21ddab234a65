import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../types/accounts';

interface AuthState {
  restored: boolean;
  user: User | null;
  /** The server ended the sign-in, rather than the user. */
  expired: boolean;
}

const initialState: AuthState = { restored: false, user: null, expired: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<User>) => ({
      restored: true,
      user: payload,
      expired: false,
    }),
    signedOut: (_, { payload }: PayloadAction<{ expired: boolean }>) => ({
      restored: true,
      user: null,
      expired: payload.expired,
    }),
  },
});

export const { signedIn, signedOut } = authSlice.actions;
