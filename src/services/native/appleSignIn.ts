import type {Capabilities} from '@hayamimi/core';
import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import type {SignInFlow} from './signInFlow';

const nullIfCancelled = (cancelCode: string) => (error: {code?: string; message?: string}) => {
  // Android's side puts the code in the message.
  if (error.code === cancelCode || error.message === cancelCode) {
    return null;
  }
  throw error;
};

/**
 * Null where it cannot work. On both systems the library makes a random nonce, gives Apple its
 * SHA-256, and gives us the nonce itself.
 */
export function appleSignIn({apple, consoleUrl}: Capabilities): SignInFlow | null {
  if (apple && appleAuth.isSupported) {
    return () =>
      appleAuth
        .performRequest({requestedOperation: appleAuth.Operation.LOGIN, requestedScopes: []})
        .then(({identityToken, nonce}) => ({idToken: identityToken, nonce}))
        .catch(nullIfCancelled(appleAuth.Error.CANCELED));
  }

  const clientId = apple?.webClientId;
  if (clientId && appleAuthAndroid.isSupported) {
    return () => {
      // The web view catches Apple's answer on its way to the console's registered address.
      appleAuthAndroid.configure({
        clientId,
        redirectUri: `${consoleUrl}/`,
        responseType: appleAuthAndroid.ResponseType.ALL,
        scope: appleAuthAndroid.Scope.EMAIL,
      });
      return appleAuthAndroid
        .signIn()
        .then(({id_token: idToken, nonce}) => ({idToken, nonce}))
        .catch(nullIfCancelled(appleAuthAndroid.Error.SIGNIN_CANCELLED));
    };
  }
  return null;
}
