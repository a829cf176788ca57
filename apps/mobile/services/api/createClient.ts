import type { Call, RouteName } from '@ttpm/domain/contract';
import { toRequest } from '@ttpm/domain/routes';
import axios from 'axios';
import { ApiError, problemOf, type Problem } from './ApiError';

/** A call whose route is known only at run time, as a queued edit's is. */
export interface AnyCall {
  route: RouteName;
  input?: object;
  idempotencyKey?: string;
  timeoutMs?: number;
}

/** The one place where a reply takes its type, which the server's filter on replies makes true. */
const typed = (send: (call: AnyCall) => Promise<unknown>) =>
  ((route: RouteName, input?: object) => send({ route, input })) as Call;

/** Where the refresh token is kept. In a browser that is a cookie, so `read` finds nothing. */
export interface Vault {
  read(): Promise<string | undefined>;
  write(refreshToken: string | undefined): Promise<void>;
}

interface ClientParts {
  baseUrl: () => string;
  vault: Vault;
  /** The server refused the refresh, or gave another account's tokens. */
  onSignedOut: () => void;
  /** Lets one browser tab refresh at a time. They share a cookie, and an old one ends the session. */
  exclusively?: <Result>(work: () => Promise<Result>) => Promise<Result>;
  onReach?: (answered: boolean, code?: string) => void;
}

const offline: Problem = { status: 0, code: 'offline', message: 'No connection.' };
const signedOut: Problem = { status: 401, code: 'not_signed_in', message: 'Sign in to continue.' };

export type ApiClient = ReturnType<typeof createClient>;

export function createClient(parts: ClientParts) {
  const { baseUrl, vault, onSignedOut, onReach, exclusively = (work) => work() } = parts;
  interface Session {
    userId: string;
    accessToken?: string;
    refreshing?: Promise<string>;
  }
  let session: Session | undefined;

  async function send(call: AnyCall, token?: string): Promise<unknown> {
    const { route, input, idempotencyKey, timeoutMs = 20_000 } = call;
    const { method, path, query, body } = toRequest(route, input);
    const reply = await axios
      .request<Partial<Problem>>({
        baseURL: baseUrl(),
        url: path,
        method,
        params: query,
        data: body,
        headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': idempotencyKey },
        withCredentials: true,
        timeout: timeoutMs,
        validateStatus: null,
      })
      .catch(() => undefined);
    // A proxy's error page or a Wi-Fi portal is no answer from the API, whatever its status.
    const answered =
      reply?.data && typeof reply.data === 'object' && (reply.status < 300 || reply.data.code);
    onReach?.(Boolean(answered), reply?.data?.code);
    if (!reply || !answered) throw new ApiError(offline);
    if (reply.status >= 300)
      throw new ApiError({ ...offline, ...reply.data, status: reply.status });
    return reply.data;
  }

  const callPublic = typed(send);

  async function refresh(own: Session): Promise<string> {
    const refreshToken = await vault.read();
    const tokens = await callPublic('POST /auth/refresh', { refreshToken }).catch((error) => {
      if (problemOf(error).status !== 401) throw error;
    });
    if (session !== own) throw new ApiError(signedOut);
    if (tokens?.user.id !== own.userId) {
      session = undefined;
      onSignedOut();
      throw new ApiError(signedOut);
    }
    await vault.write(tokens.refreshToken);
    own.accessToken = tokens.accessToken;
    return tokens.accessToken;
  }

  /** A token other than the one just refused. Calls that need one together share one refresh. */
  async function tokenFor(own: Session | undefined, refused?: string): Promise<string> {
    if (!own || own !== session) throw new ApiError(signedOut);
    if (own.accessToken && own.accessToken !== refused) return own.accessToken;
    own.refreshing ??= exclusively(() => refresh(own))
      .catch((error) => {
        // A keychain that can't be opened just now is no refusal of the call.
        throw error instanceof ApiError ? error : new ApiError(offline);
      })
      .finally(() => (own.refreshing = undefined));
    return own.refreshing;
  }

  /** Calls as the user who is signed in now, and never as one who signs in meanwhile. */
  async function callAny(call: AnyCall): Promise<unknown> {
    const own = session;
    const token = await tokenFor(own);
    try {
      return await send(call, token);
    } catch (error) {
      if (problemOf(error).status !== 401) throw error;
      return send(call, await tokenFor(own, token));
    }
  }

  return {
    callAny,
    call: typed(callAny),
    /** Calls a route that needs no sign-in. */
    callPublic,
    /** Calls with a credential that is no user's, such as a kiosk's. */
    callWith: (credential: string) => typed((call) => send(call, credential)),
    /** Calls under an `Idempotency-Key`, which `keyFor` gives. */
    callOnce: (keyFor: (call: AnyCall) => string) =>
      typed((call) => callAny({ ...call, idempotencyKey: keyFor(call) })),

    accessToken: (refused?: string) => tokenFor(session, refused),

    /** Without an access token, as after a restart, the first call refreshes. */
    actAs(userId: string | undefined, accessToken?: string) {
      session = userId ? { userId, accessToken } : undefined;
    },
  };
}
