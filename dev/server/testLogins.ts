import {HOUR, SECOND, type IdentityProof, type Provider} from '@hayamimi/core';
import {ISSUERS, type IdentityProviders} from '@hayamimi/server/identity/providers';
import type {Clock} from '@hayamimi/server/runtime/clock';
import {createSecret, sha256} from '@hayamimi/server/runtime/secrets';
import {createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload} from 'jose';

const AUDIENCE = 'app.hayamimi.test';

export interface TestLogins {
  providers: IdentityProviders;
  /** What the provider would hand the app after a sign-in. `claims` overrides the token's own. */
  issue(provider: Provider, subject: string, claims?: JWTPayload): Promise<IdentityProof>;
}

/** Stands in for Apple and Google with a local key. The server's own verifier checks its tokens. */
export async function createTestLogins(clock: Clock): Promise<TestLogins> {
  const {publicKey, privateKey} = await generateKeyPair('RS256');
  const keys = createLocalJWKSet({keys: [await exportJWK(publicKey)]});
  const settings = {audiences: [AUDIENCE], webClientId: AUDIENCE, keys};
  return {
    providers: {apple: settings, google: settings},
    async issue(provider, subject, claims) {
      const nonce = createSecret();
      const iat = Math.floor(clock.now() / SECOND);
      const standard = {
        iss: ISSUERS[provider][0],
        aud: AUDIENCE,
        sub: subject,
        iat,
        exp: iat + HOUR / SECOND,
      };
      const idToken = await new SignJWT({...standard, nonce: sha256(nonce), ...claims})
        .setProtectedHeader({alg: 'RS256'})
        .sign(privateKey);
      return {provider, idToken, nonce};
    },
  };
}
