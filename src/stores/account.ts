import {
  accountSchema,
  capabilitiesSchema,
  endpoints,
  type Account,
  type Capabilities,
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
  {accountError: null as unknown},
);
resetWithSession(useAccount);

export const currentTier = ({account} = useAccount.getState()): Tier => account?.tier ?? 'free';

export const useTier = (): Tier => useAccount(currentTier);

/** Takes in an account that a call returned. After a merge, its new id reloads everything. */
export function setAccount(account: Account): void {
  useAccount.setState({account});
}

export const refreshAccount = oneAtATime(async () => {
  try {
    const before = useAccount.getState().account;
    const reply = await api(endpoints.getAccount);
    // An account set meanwhile may be newer than this reply.
    const isStale = useAccount.getState().account !== before;
    const account = isStale ? await api(endpoints.getAccount) : reply;
    useAccount.setState({account, accountError: null});
  } catch (error) {
    useAccount.setState({accountError: error});
    throw error;
  }
});

export async function refreshCapabilities(): Promise<Capabilities> {
  const capabilities = await api(endpoints.getCapabilities);
  useAccount.setState({capabilities});
  return capabilities;
}

let isLeaving = false;

/** True during a sign-out or deletion that was requested on this phone. */
export const isLeavingAccount = (): boolean => isLeaving;

async function leaveAccount(sendRequest: () => Promise<void>): Promise<void> {
  isLeaving = true;
  try {
    const token = await openSession();
    await sendRequest();
    // The live socket may have ended this session first, and a fresh one may already be open.
    if (useSession.getState().token === token) {
      await endSession();
    }
  } finally {
    isLeaving = false;
  }
}

/** Each of these leaves the phone with a fresh anonymous account, or rejects and changes nothing. */
export const signOut = () => leaveAccount(() => api(endpoints.signOut));
export const deleteAccount = () => leaveAccount(() => api(endpoints.deleteAccount));
