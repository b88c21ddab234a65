import type { Dispatch } from '@reduxjs/toolkit';
import { accountRoutes, type Signed, type User } from '../../types/accounts';
import { api, read, write, type StoreExtra } from './api';
import { userSeen } from '../connection/authSlice';

interface Lifecycle {
  dispatch: Dispatch;
  extra: unknown;
  queryFulfilled: Promise<{ data: User }>;
}

/** For the routes that reply with the user: keeps the store's and the device's copies up to date. */
export const keepsUser = {
  async onQueryStarted(_: unknown, { dispatch, extra, queryFulfilled }: Lifecycle): Promise<void> {
    const reply = await queryFulfilled.catch(() => null);
    if (!reply) return;
    dispatch(userSeen(reply.data));
    await (extra as StoreExtra).client.remember(reply.data);
  },
};

export const {
  useLoginMutation,
  useLinkQuery,
  useRegisterMutation,
  useSetupMutation,
  useResetPasswordMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRequestConfirmationMutation,
  useChangePasswordMutation,
  useReplaceForgottenPasswordMutation,
  useMeQuery,
  useChangeNameMutation,
  useConfirmEmailMutation,
  useCorrectEmailMutation,
} = api
  .injectEndpoints({
    endpoints: (build) => ({
      login: write(build, accountRoutes.login, []),
      link: read(build, accountRoutes.checkLink, []),
      register: write(build, accountRoutes.register, []),
      setup: write(build, accountRoutes.setup, []),
      resetPassword: write(build, accountRoutes.resetPassword, []),
      requestCode: write(build, accountRoutes.requestCode, []),
      verifyCode: write(build, accountRoutes.verifyCode, []),
      requestConfirmation: write(build, accountRoutes.requestConfirmation, []),
      changePassword: write(build, accountRoutes.changePassword, []),
      replaceForgottenPassword: build.mutation<unknown, { signed: Signed; password: string }>({
        queryFn: ({ signed, password }, { extra }) =>
          (extra as StoreExtra).client.sendWith(signed, {
            route: accountRoutes.changePassword,
            body: { password },
          }),
      }),
      me: read(build, accountRoutes.me, ['account']),
      changeName: write(build, accountRoutes.changeName, [
        'account',
        'bookings',
        'notes',
        'therapists',
      ]),
      confirmEmail: write(build, accountRoutes.confirmEmail, ['account']),
      correctEmail: write(build, accountRoutes.changeEmail, ['account']),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      me: keepsUser,
      changeName: keepsUser,
      confirmEmail: keepsUser,
      correctEmail: keepsUser,
    },
  });
