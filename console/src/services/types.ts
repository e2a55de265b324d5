import type {IdentityProof, Provider} from '@hayamimi/core';
import type {ComponentType} from 'react';

export interface ProviderSignInProps {
  clientId: string;
  onProof(proof: IdentityProof): void;
  /** Not called when the person only closes the provider's window. */
  onFailure(): void;
}

export interface ConsoleServices {
  /** Components, because Google gives an ID token only to a button that it draws itself. */
  signIn: Record<Provider, ComponentType<ProviderSignInProps>>;
}
