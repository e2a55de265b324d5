import type {Provider} from '@hayamimi/core';
import {compact} from 'es-toolkit';
import {createRemoteJWKSet, type JWTVerifyGetKey} from 'jose';
import type {ReleaseConfig} from '../config';

export const ISSUERS: Record<Provider, [string, ...string[]]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

interface IdentityProvider {
  /** The client ids that a token may be made out to. */
  audiences: string[];
  webClientId: string | null;
  keys: JWTVerifyGetKey;
}

export type IdentityProviders = Partial<Record<Provider, IdentityProvider>>;

/** A provider with no audience is off. */
function configure(
  keysUrl: string,
  nativeId?: string,
  webId?: string,
): IdentityProvider | undefined {
  const audiences = compact([nativeId, webId]);
  return audiences.length > 0
    ? {audiences, webClientId: webId ?? null, keys: createRemoteJWKSet(new URL(keysUrl))}
    : undefined;
}

export const configureProviders = (config: ReleaseConfig): IdentityProviders => ({
  apple: configure(
    'https://appleid.apple.com/auth/keys',
    config.APPLE_BUNDLE_ID,
    config.APPLE_SERVICES_ID,
  ),
  google: configure(
    'https://www.googleapis.com/oauth2/v3/certs',
    config.GOOGLE_IOS_CLIENT_ID,
    config.GOOGLE_WEB_CLIENT_ID,
  ),
});
