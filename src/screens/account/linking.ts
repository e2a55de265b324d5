import {endpoints, type LinkConflict, type Provider} from '@hayamimi/core';
import {api} from '../../services/api';
import {services} from '../../services/registry';
import {setAccount} from '../../stores/account';

export type Keep = LinkConflict['suggested'];

/** Signs in with the provider and links it, unless another account already holds it. */
export async function linkProvider(
  provider: Provider,
): Promise<{status: 'cancelled' | 'linked'} | LinkConflict> {
  // Asked first, so that nobody goes through a sign-in that cannot then reach the server.
  const capabilities = await api(endpoints.getCapabilities);
  const proof = await services().identity.signIn(provider, capabilities);
  if (!proof) {
    return {status: 'cancelled'};
  }
  const reply = await api(endpoints.linkProvider, {body: proof});
  if (reply.status === 'linked') {
    setAccount(reply.account);
  }
  return reply;
}

export async function keepAccount({ticket}: LinkConflict, keep: Keep): Promise<void> {
  setAccount(await api(endpoints.mergeAccounts, {body: {ticket, keep}}));
}
