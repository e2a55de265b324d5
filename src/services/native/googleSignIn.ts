import type {Capabilities} from '@hayamimi/core';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import type {SignInFlow} from './signInFlow';

/** Null where it cannot work: iOS needs its own client id, and Android the web's. */
export function googleSignIn({google}: Capabilities, iosClientId?: string): SignInFlow | null {
  const webClientId = google?.webClientId ?? undefined;
  if (!google || !(Platform.OS === 'ios' ? iosClientId : webClientId)) {
    return null;
  }
  return async () => {
    GoogleSignin.configure({webClientId, iosClientId});
    await GoogleSignin.hasPlayServices();
    // The server takes a token only once and while it is fresh, so a remembered one will not do.
    await GoogleSignin.signOut();
    const response = await GoogleSignin.signIn();
    return response.type === 'success' ? {idToken: response.data.idToken} : null;
  };
}
