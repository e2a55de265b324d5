import {endpoints} from '@hayamimi/core';
import {create} from 'zustand';
import {apiWithToken} from '../services/http';
import {reportError, services} from '../services/registry';

export const useSession = create<{token: string | null}>(() => ({token: null}));

let opening: Promise<string> | null = null;
let clearing: Promise<void> = Promise.resolve();

async function readOrCreateToken(): Promise<string> {
  await clearing;
  const {tokenStorage} = services();
  // A read that fails rejects here: only a token known to be absent makes a new account.
  let token = await tokenStorage.read();
  if (token === null) {
    ({token} = await apiWithToken(null)(endpoints.createAccount));
    await tokenStorage.write(token);
  }
  useSession.setState({token});
  return token;
}

/** The session's token. On first launch this silently creates the anonymous account. */
export async function openSession(): Promise<string> {
  return (
    useSession.getState().token ??
    (opening ??= readOrCreateToken().finally(() => {
      opening = null;
    }))
  );
}

/** Forgets the account on this phone. The next call to the API starts a fresh anonymous one. */
export async function endSession(): Promise<void> {
  clearing = services().tokenStorage.clear().catch(reportError);
  useSession.setState({token: null});
  await clearing;
}

/** Empties a store of the account's data whenever the session ends. */
export function resetWithSession<State>(store: {
  getInitialState(): State;
  setState(state: NoInfer<State>): unknown;
}): void {
  useSession.subscribe(({token}, previous) => {
    if (token === null && previous.token !== null) {
      store.setState(store.getInitialState());
    }
  });
}
