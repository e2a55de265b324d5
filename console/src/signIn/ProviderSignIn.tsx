import {
  endpoints,
  isApiError,
  PROVIDERS,
  type Capabilities,
  type IdentityProof,
  type Provider,
} from '@hayamimi/core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/Tone';
import {describeError} from '../i18n/describeError';
import {api} from '../services/api';
import type {ConsoleServices} from '../services/types';
import {signIn} from '../stores/session';
import styles from './SignInPage.module.css';

interface Failure {
  provider?: Provider;
  /** Absent when the provider failed, not our server. */
  error?: unknown;
}

/** A button for each provider that the server is set up with. */
export const ProviderSignIn = ({services}: {services: ConsoleServices}) => {
  const {t} = useTranslation();
  const [capabilities, setCapabilities] = useState<Capabilities>();
  const [failure, setFailure] = useState<Failure>();

  useEffect(() => {
    api(endpoints.getCapabilities).then(setCapabilities, error => setFailure({error}));
  }, []);

  const submit = (proof: IdentityProof) => {
    setFailure(undefined);
    signIn(proof).catch(error => setFailure({provider: proof.provider, error}));
  };

  const describe = ({provider, error}: Failure) => {
    const name = {provider: provider && t(`providers.${provider}`)};
    if (!error || isApiError(error, 'invalid_identity')) {
      return t('signIn.providerFailed', name);
    }
    return isApiError(error, 'not_found') ? t('signIn.notLinked', name) : describeError(error);
  };

  const buttons = PROVIDERS.flatMap(provider => {
    const SignIn = services.signIn[provider];
    const clientId = capabilities?.[provider]?.webClientId;
    const fail = () => setFailure({provider});
    return clientId ? (
      <SignIn key={provider} clientId={clientId} onProof={submit} onFailure={fail} />
    ) : (
      []
    );
  });

  return (
    <>
      {buttons.length > 0 && <p className={styles.or}>{t('signIn.or')}</p>}
      {buttons}
      {failure && <Banner tone="error">{describe(failure)}</Banner>}
    </>
  );
};
