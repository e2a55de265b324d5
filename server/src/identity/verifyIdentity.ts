import {ApiError, MINUTE, SECOND, type IdentityProof, type Provider} from '@hayamimi/core';
import {errors, jwtVerify, type JWTVerifyGetKey} from 'jose';
import type {Context} from '../context';
import {dateOn} from '../runtime/clock';
import {sha256} from '../runtime/secrets';
import {ISSUERS} from './providers';

const MAX_TOKEN_AGE_MS = 10 * MINUTE;
const CLOCK_TOLERANCE_MS = 30 * SECOND;

export interface Identity {
  provider: Provider;
  subject: string;
}

const refusal = () => new ApiError('invalid_identity', 'The sign-in was not accepted. Try again.');

/** Keys that cannot be fetched are our trouble, not a wrong token. */
const orUnavailable =
  (keys: JWTVerifyGetKey): JWTVerifyGetKey =>
  async (...lookup) => {
    try {
      return await keys(...lookup);
    } catch (error) {
      throw error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
        ? error
        : new ApiError('unavailable', 'The sign-in provider cannot be reached. Try again.');
    }
  };

/** Checks a provider's identity token, and accepts it only once. */
export async function verifyIdentity(
  {db, clock, identity}: Context,
  {provider, idToken, nonce}: IdentityProof,
): Promise<Identity> {
  const settings = identity[provider];
  if (!settings) {
    throw new ApiError('not_configured', `Signing in with ${provider} is off on this server.`);
  }
  const {payload} = await jwtVerify(idToken, orUnavailable(settings.keys), {
    algorithms: ['RS256'],
    issuer: ISSUERS[provider],
    audience: settings.audiences,
    requiredClaims: ['exp'],
    maxTokenAge: MAX_TOKEN_AGE_MS / SECOND,
    clockTolerance: CLOCK_TOLERANCE_MS / SECOND,
    currentDate: dateOn(clock),
  }).catch((error: unknown) => {
    throw error instanceof ApiError ? error : refusal();
  });
  // Google's free phone library cannot set a nonce.
  const nonceFits = provider === 'google' || (nonce && payload.nonce === sha256(nonce));
  if (!payload.sub || !nonceFits) {
    throw refusal();
  }

  // One signature has several spellings, so only the signed part identifies a token.
  const tokenHash = sha256(idToken.slice(0, idToken.lastIndexOf('.')));
  await db
    .insertInto('spentIdentityTokens')
    .values({tokenHash, expiresAt: dateOn(clock, 2 * MAX_TOKEN_AGE_MS)})
    .onConflict(conflict => conflict.doNothing())
    .returning('tokenHash')
    .executeTakeFirstOrThrow(refusal);
  return {provider, subject: payload.sub};
}
