import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Signed } from '../types/accounts';
import { api, type StoreExtra } from './api';
import { signedIn, signedOut } from './authSlice';
import type { AppState } from './createStore';

type Thunk = ThunkAction<Promise<void>, AppState, StoreExtra, UnknownAction>;

export const restoreSignIn =
  (): Thunk =>
  async (dispatch, _, { client }) => {
    const signed = await client.restore();
    dispatch(signed ? signedIn(signed.user) : signedOut({ expired: false }));
  };

export const beginSignIn =
  (signed: Signed): Thunk =>
  async (dispatch, _, { client }) => {
    await client.begin(signed);
    dispatch(api.util.resetApiState());
    dispatch(signedIn(signed.user));
  };

export const signOut =
  (): Thunk =>
  async (dispatch, _, { client }) => {
    await client.end();
    dispatch(signedOut({ expired: false }));
    dispatch(api.util.resetApiState());
  };
