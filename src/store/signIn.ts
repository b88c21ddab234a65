import type { Signed } from '../types/accounts';
import { api } from './api';
import { signedIn, signedOut } from './authSlice';
import type { Ending } from './client';
import type { Thunk } from './Thunk';

export const restoreSignIn =
  (): Thunk =>
  async (dispatch, _, { client, keeper, transfers }) => {
    // An app that was killed leaves its downloads behind.
    await transfers.forget();
    const signed = await client.restore();
    if (signed) await keeper.open(signed.user.id);
    dispatch(signed ? signedIn(signed.user) : signedOut({ expired: false }));
  };

/** Android can drop the app's screen and start it again in the same process, with a new store. */
export const stopStoring =
  (): Thunk =>
  (_, __, { keeper }) =>
    keeper.close();

export const beginSignIn =
  (signed: Signed): Thunk =>
  async (dispatch, _, { client, keeper, transfers }) => {
    await client.begin(signed);
    await transfers.forget();
    dispatch(api.util.resetApiState());
    await keeper.open(signed.user.id);
    dispatch(signedIn(signed.user));
  };

/** Wipes the user from this device. Drafts outlive only a sign-in that expired. */
export const forgetUser =
  (ending: Ending): Thunk =>
  async (dispatch, _, { keeper, transfers }) => {
    const expired = ending === 'expired';
    const wiping = expired ? keeper.close('saved') : keeper.close('saved', 'drafts');
    dispatch(signedOut({ expired, deleted: ending === 'deleted' }));
    dispatch(api.util.resetApiState());
    await Promise.all([wiping, transfers.forget()]);
  };

export const signOut =
  (): Thunk =>
  async (dispatch, _, { client }) => {
    await client.end();
    await dispatch(forgetUser('signedOut'));
  };
