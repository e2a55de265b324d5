import {
  ACTIVE_LIMIT,
  endpoints,
  isApiError,
  type Account,
  type RequestOf,
  type Tier,
} from '@hayamimi/core';
import {create} from 'zustand';
import {api} from '../services/api';

/** Why the sign-in page is showing again. */
export type Farewell = 'signedOut' | 'ended' | 'endedUnsaved' | 'deleted';

type Session =
  | {status: 'checking'}
  | {status: 'failed'; error: unknown}
  | {status: 'signedOut'; farewell?: Farewell}
  | {status: 'signedIn'; account: Account};

export const useSession = create<Session>(() => ({status: 'checking'}));

const setSession = (session: Session) => useSession.setState(session, true);
const isSignedIn = () => useSession.getState().status === 'signedIn';

export const tierOf = (session: Session): Tier =>
  session.status === 'signedIn' ? session.account.tier : 'free';

export const activeLimitOf = (session: Session): number => ACTIVE_LIMIT[tierOf(session)];

/** Only the server can read the cookie, so only it can say whether there is a session. */
export async function resumeSession() {
  try {
    setSession({status: 'signedIn', account: await api(endpoints.getAccount)});
  } catch (error) {
    setSession(
      isApiError(error, 'unauthorized') ? {status: 'signedOut'} : {status: 'failed', error},
    );
  }
}

export async function refreshAccount(signal: AbortSignal) {
  const account = await api(endpoints.getAccount, {signal});
  if (isSignedIn()) {
    setSession({status: 'signedIn', account});
  }
}

export async function signIn(body: RequestOf<typeof endpoints.signInToConsole>['body']) {
  setSession({status: 'signedIn', account: await api(endpoints.signInToConsole, {body})});
}

export async function signOut() {
  await api(endpoints.signOut);
  setSession({status: 'signedOut', farewell: 'signedOut'});
}

export async function deleteAccount() {
  await api(endpoints.deleteAccount);
  setSession({status: 'signedOut', farewell: 'deleted'});
}

export function noteSessionEnded(hadUnsavedEdits: boolean) {
  if (isSignedIn()) {
    setSession({status: 'signedOut', farewell: hadUnsavedEdits ? 'endedUnsaved' : 'ended'});
  }
}
