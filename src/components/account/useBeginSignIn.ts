import { useAppDispatch } from '../../store/hooks';
import { beginSignIn } from '../../store/signIn';
import type { Signed } from '../../types/accounts';

/** Takes the request of any route that replies with tokens, and signs in with them. */
export function useBeginSignIn(): (request: { unwrap(): Promise<Signed> }) => Promise<void> {
  const dispatch = useAppDispatch();
  return async (request) => dispatch(beginSignIn(await request.unwrap()));
}
