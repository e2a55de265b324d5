import {useEffect, useRef} from 'react';
import {ProviderButton} from '../signIn/ProviderButton';
import {prepareAppleAttempt, type AppleAttempt} from './appleAuth';
import type {ProviderSignInProps} from './types';

export const AppleSignIn = ({clientId, onProof, onFailure}: ProviderSignInProps) => {
  const prepared = useRef<Promise<AppleAttempt | null>>(null);

  // Browsers block a pop-up that opens long after the click, so the script loads beforehand.
  // If that fails, the click tries again and reports it.
  useEffect(() => {
    prepared.current = prepareAppleAttempt(clientId).catch(() => null);
  }, [clientId]);

  const signIn = async () => {
    const attempt = (await prepared.current) ?? (await prepareAppleAttempt(clientId));
    prepared.current = null;
    const proof = await attempt();
    if (proof) {
      onProof(proof);
    }
  };

  return <ProviderButton provider="apple" onClick={() => signIn().catch(onFailure)} />;
};
