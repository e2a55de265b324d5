import {GoogleLogin, GoogleOAuthProvider} from '@react-oauth/google';
import {useTranslation} from 'react-i18next';
import type {ProviderSignInProps} from './types';

const BUTTON_WIDTH = 360;

export const GoogleSignIn = ({clientId, onProof, onFailure}: ProviderSignInProps) => {
  const {language} = useTranslation().i18n;
  return (
    <GoogleOAuthProvider
      key={language}
      clientId={clientId}
      locale={language}
      onScriptLoadError={onFailure}>
      <GoogleLogin
        width={BUTTON_WIDTH}
        logo_alignment="center"
        onError={onFailure}
        onSuccess={({credential}) =>
          credential ? onProof({provider: 'google', idToken: credential}) : onFailure()
        }
      />
    </GoogleOAuthProvider>
  );
};
