import {PROVIDERS, type Account, type Provider} from '@hayamimi/core';
import {services} from '../../services/registry';
import {useAccount} from '../../stores/account';

export const PROVIDER_NAMES: Record<Provider, string> = {apple: 'Apple', google: 'Google'};

export const linkedProviders = (account: Account): Provider[] =>
  PROVIDERS.filter(provider => account.providerLinks[provider]);

/** The providers that both this phone and the server can sign in with. */
export function useOfferedProviders(): Provider[] {
  const capabilities = useAccount(state => state.capabilities);
  return capabilities ? services().identity.providers(capabilities) : [];
}
