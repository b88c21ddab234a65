import { useAppDispatch, useAsk } from '../../store/hooks';
import { beginSignIn } from '../../store/signIn';
import { accountRoutes, type Signed } from '../../types/accounts';
import type { ApiFailure } from '../../types/errors';
import { useFindOut } from '../requests/useFindOut';

/** For a guest who sets a new password. If no answer comes, signing in with it shows whether it was saved. */
export function useReplacePassword(email: string): {
  replace(password: string, attempt: () => Promise<Signed>): Promise<void>;
  doubt: string | undefined;
} {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const { run, doubt } = useFindOut();

  const signInWith = (password: string) =>
    ask(accountRoutes.login, { body: { email, password } }).catch((failure: ApiFailure) =>
      failure.code === 'wrong_credentials' ? undefined : Promise.reject(failure),
    );

  return {
    replace: async (password, attempt) =>
      dispatch(beginSignIn(await run(attempt, () => signInWith(password)))),
    doubt,
  };
}
