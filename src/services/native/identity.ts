import {PROVIDERS, type Capabilities} from '@hayamimi/core';
import type {Identity} from '../types';
import {appleSignIn} from './appleSignIn';
import {googleSignIn} from './googleSignIn';

export function createIdentity(googleIosClientId?: string): Identity {
  const flows = (capabilities: Capabilities) => ({
    apple: appleSignIn(capabilities),
    google: googleSignIn(capabilities, googleIosClientId),
  });

  return {
    providers: capabilities => PROVIDERS.filter(provider => flows(capabilities)[provider]),
    async signIn(provider, capabilities) {
      const answer = await flows(capabilities)[provider]?.();
      if (answer === null) {
        return null;
      }
      if (!answer?.idToken) {
        throw new Error(`Signing in with ${provider} gave no identity token.`);
      }
      return {provider, idToken: answer.idToken, nonce: answer.nonce};
    },
  };
}
