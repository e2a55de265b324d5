import {
  accountSchema,
  capabilitiesSchema,
  endpoints,
  type Account,
  type Tier,
} from '@hayamimi/core';
import {z} from 'zod';
import {api} from '../services/api';
import {createStoredStore} from './createStoredStore';
import {oneAtATime} from './oneAtATime';
import {endSession, openSession, resetWithSession, useSession} from './session';

/** Both are null until the server has first been reached. */
export const useAccount = createStoredStore(
  {
    key: 'account',
    isCache: true,
    schema: z.object({
      account: accountSchema.nullable(),
      capabilities: capabilitiesSchema.nullable(),
    }),
  },
  {account: null, capabilities: null},
);
resetWithSession(useAccount);

export const currentTier = ({account} = useAccount.getState()): Tier => account?.tier ?? 'free';

export const useTier = (): Tier => useAccount(currentTier);

/** Takes in an account that a call returned. After a merge, its new id reloads everything. */
export function setAccount(account: Account): void {
  useAccount.setState({account});
}

export const refreshAccount = oneAtATime(async () => {
  const before = useAccount.getState().account;
  const account = await api(endpoints.getAccount);
  // An account set meanwhile may be newer than this reply.
  setAccount(useAccount.getState().account === before ? account : await api(endpoints.getAccount));
});

export async function refreshCapabilities(): Promise<void> {
  useAccount.setState({capabilities: await api(endpoints.getCapabilities)});
}

async function leaveAccount(tellServer: () => Promise<void>): Promise<void> {
  const token = await openSession();
  await tellServer();
  // The live socket may have heard first, and a fresh session may already be open.
  if (useSession.getState().token === token) {
    await endSession();
  }
}

/** Each of these leaves the phone with a fresh anonymous account, or rejects and changes nothing. */
export const signOut = () => leaveAccount(() => api(endpoints.signOut));
export const deleteAccount = () => leaveAccount(() => api(endpoints.deleteAccount));
