import { msg } from '../../locales/messages';
import { isPassing } from '../../rules/failures';
import { accountRoutes, type Signed, type User } from '../../types/accounts';
import type { Credentials } from '../../types/credentials';
import type { ApiFailure } from '../../types/errors';
import { failure, type ApiRequest, type ApiResult, type Transport } from './transport';

/** One sign-in. A request stays with the one it began under, so it is never sent as someone else. */
interface SignIn {
  signed: Signed;
  refreshing?: Promise<ApiFailure | undefined>;
}

/** How a sign-in ended: refused by the server, by the user's own choice, or with the account. */
export type Ending = 'expired' | 'signedOut' | 'deleted';

type Attempt = (accessToken: string) => Promise<ApiResult>;

export interface Client {
  send(request: ApiRequest): Promise<ApiResult>;
  /** Runs `attempt` with the user's token, and once more with a new one if that is refused. */
  authorised(attempt: Attempt): Promise<ApiResult>;
  /** Sends with tokens that have not been begun, or kept. */
  sendWith(signed: Signed, request: ApiRequest): Promise<ApiResult>;
  /** Stores newer details of the signed-in user. */
  remember(user: User): Promise<void>;
  restore(): Promise<Signed | null>;
  begin(signed: Signed): Promise<void>;
  end(): Promise<void>;
  /** Tells the server of the sign-outs that it has not heard of. */
  sendSignOuts(): Promise<void>;
}

const SIGNED_OUT = failure('unauthenticated', msg('Please sign in again.'));

/** Sends requests as the signed-in user, and keeps their tokens fresh. */
export function createClient(
  transport: Transport,
  credentials: Credentials,
  onEnded: (ending: Ending) => void,
): Client {
  let current: SignIn | null = null;

  /** Takes the tokens that another tab has stored, or follows its sign-out. */
  async function followOtherTabs(): Promise<void> {
    const stored = await credentials.load();
    if (!current) return;
    if (stored?.user.id === current.signed.user.id) {
      current.signed = stored;
    } else {
      current = null;
      // A tab that signs out wipes the drafts itself.
      onEnded('expired');
    }
  }

  const { tabs } = credentials;
  tabs?.watch(followOtherTabs);

  function refreshInTurn(signIn: SignIn): Promise<ApiFailure | undefined> {
    if (!tabs?.isKept()) return refresh(signIn);
    const { refreshToken } = signIn.signed;
    return tabs.inTurn(async () => {
      await followOtherTabs();
      if (signIn !== current) return SIGNED_OUT;
      return signIn.signed.refreshToken === refreshToken ? refresh(signIn) : undefined;
    });
  }

  async function refresh(signIn: SignIn): Promise<ApiFailure | undefined> {
    const request = {
      route: accountRoutes.refresh,
      body: { refreshToken: signIn.signed.refreshToken, userId: signIn.signed.user.id },
    };
    let result = await transport(request);
    // If only the reply was lost, the old token works for another minute and no longer.
    if (result.error?.code === 'offline') result = await transport(request);
    if (signIn !== current) return SIGNED_OUT;

    if (!result.error) {
      signIn.signed = result.data as Signed;
      await credentials.save(signIn.signed);
    } else if (result.error.code === 'unauthenticated' || result.error.code === 'account_deleted') {
      current = null;
      await credentials.clear();
      onEnded(result.error.code === 'account_deleted' ? 'deleted' : 'expired');
    }
    return result.error;
  }

  async function sendAs(signIn: SignIn, attempt: Attempt): Promise<ApiResult> {
    const { accessToken } = signIn.signed;
    const result = await attempt(accessToken);
    if (result.error?.code !== 'unauthenticated' || signIn !== current) return result;

    if (signIn.signed.accessToken === accessToken) {
      signIn.refreshing ??= refreshInTurn(signIn).finally(() => delete signIn.refreshing);
      const error = await signIn.refreshing;
      if (error) return { error };
    }
    return signIn === current ? attempt(signIn.signed.accessToken) : { error: SIGNED_OUT };
  }

  async function authorised(attempt: Attempt): Promise<ApiResult> {
    const signIn = current;
    const result = signIn && (await sendAs(signIn, attempt));
    return result && signIn === current ? result : { error: SIGNED_OUT };
  }

  const unended = (): Promise<string[]> => credentials.loadUnended().catch(() => []);

  async function logOut(body: { refreshToken?: string; signInId?: string }): Promise<void> {
    const { error } = await transport({ route: accountRoutes.logout, body });
    if (error && isPassing(error)) return;
    await credentials.saveUnended((await unended()).filter((id) => id !== body.signInId));
  }

  async function end(): Promise<void> {
    const signed = current?.signed;
    current = null;
    if (!signed) return;
    await credentials.clear();
    const { refreshToken, signInId } = signed;
    if (signInId) await credentials.saveUnended([...(await unended()), signInId]);
    // Not awaited: signing out must also work offline.
    void logOut({ refreshToken, signInId });
  }

  return {
    send: (request) =>
      request.route.access === 'public'
        ? transport(request)
        : authorised((accessToken) => transport(request, accessToken)),
    authorised,
    sendWith: ({ accessToken }, request) => transport(request, accessToken),
    async remember(user) {
      if (current?.signed.user.id !== user.id) return;
      if (JSON.stringify(current.signed.user) === JSON.stringify(user)) return;
      current.signed = { ...current.signed, user };
      await credentials.save(current.signed);
    },
    async restore() {
      const signed = await credentials.load().catch(() => null);
      current = signed && { signed };
      return signed;
    },
    async begin(signed) {
      await end();
      tabs?.applyChoice();
      current = { signed };
      await credentials.save(signed);
    },
    end,
    async sendSignOuts() {
      for (const signInId of await unended()) await logOut({ signInId });
    },
  };
}
