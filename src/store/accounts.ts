import { accountRoutes } from '../types/accounts';
import { api, write } from './api';

export const { useLoginMutation, useRegisterMutation, useSetupMutation, useResetPasswordMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      login: write(build, accountRoutes.login, []),
      register: write(build, accountRoutes.register, []),
      setup: write(build, accountRoutes.setup, []),
      resetPassword: write(build, accountRoutes.resetPassword, []),
    }),
  });
