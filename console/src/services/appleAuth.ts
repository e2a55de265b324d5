import type {IdentityProof} from '@hayamimi/core';

declare global {
  interface Window {
    AppleID?: {
      auth: {
        init(config: {clientId: string; redirectURI: string; nonce: string; usePopup: true}): void;
        signIn(): Promise<{authorization: {id_token: string}}>;
      };
    };
  }
}

const SCRIPT_URL =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';

const CANCELLED = [
  'popup_closed_by_user',
  'user_cancelled_authorize',
  'user_trigger_new_signin_flow',
];

const loadScript = () =>
  new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, {src: SCRIPT_URL, onload, onerror}));
  });

async function sha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Opens Apple's window. Resolves to null when the person closes it. */
export type AppleAttempt = () => Promise<IdentityProof | null>;

export async function prepareAppleAttempt(clientId: string): Promise<AppleAttempt> {
  if (!window.AppleID) {
    await loadScript();
  }
  const {auth} = window.AppleID!;
  const nonce = crypto.randomUUID();
  // The phone's library hashes the nonce and Apple's script does not; the server expects a hash.
  const hashedNonce = await sha256(nonce);

  return () => {
    const redirectURI = `${window.location.origin}/`;
    auth.init({clientId, redirectURI, nonce: hashedNonce, usePopup: true});
    return auth.signIn().then(
      ({authorization}) => ({provider: 'apple', idToken: authorization.id_token, nonce}),
      (failure: {error: string}) =>
        CANCELLED.includes(failure.error) ? null : Promise.reject(failure),
    );
  };
}
