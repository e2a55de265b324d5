import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import {createIdentity} from './identity';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {performRequest: jest.fn(), Operation: {LOGIN: 1}, Error: {CANCELED: '1001'}},
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: {ALL: 'ALL'},
    Scope: {EMAIL: 'EMAIL'},
    Error: {SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR'},
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

const server = {
  apple: {webClientId: 'app.hayamimi.web'},
  google: {webClientId: 'google-web'},
  consoleUrl: 'https://hayamimi.example',
};

function identityOn(system, iosClientId = 'google-ios') {
  jest.replaceProperty(Platform, 'OS', system);
  appleAuth.isSupported = system === 'ios';
  appleAuthAndroid.isSupported = system === 'android';
  return createIdentity(iosClientId);
}

test('offers only the providers that can give a token', () => {
  const withoutWebIds = {...server, apple: {webClientId: null}, google: {webClientId: null}};
  expect(identityOn('android').providers(server)).toEqual(['apple', 'google']);
  expect(identityOn('android').providers(withoutWebIds)).toEqual([]);
  expect(identityOn('ios').providers(withoutWebIds)).toEqual(['apple', 'google']);
  expect(identityOn('ios', '').providers(server)).toEqual(['apple']);
  expect(identityOn('ios').providers({...server, apple: null, google: null})).toEqual([]);
});

test('Apple on iOS gives the token with its nonce, null when cancelled, or the failure', async () => {
  appleAuth.performRequest
    .mockResolvedValueOnce({identityToken: 'token', nonce: 'raw'})
    .mockRejectedValueOnce({code: '1001'})
    .mockRejectedValueOnce({code: '1004'});
  const signIn = () => identityOn('ios').signIn('apple', server);
  expect(await signIn()).toEqual({provider: 'apple', idToken: 'token', nonce: 'raw'});
  expect(await signIn()).toBeNull();
  await expect(signIn()).rejects.toEqual({code: '1004'});
});

test('Apple on Android signs in as the Services ID, with the console’s return address', async () => {
  appleAuthAndroid.signIn
    .mockResolvedValueOnce({id_token: 'token', nonce: 'raw'})
    .mockRejectedValueOnce(new Error('E_SIGNIN_CANCELLED_ERROR'));
  const signIn = () => identityOn('android').signIn('apple', server);
  expect(await signIn()).toEqual({provider: 'apple', idToken: 'token', nonce: 'raw'});
  expect(appleAuthAndroid.configure.mock.lastCall[0]).toMatchObject({
    clientId: 'app.hayamimi.web',
    redirectUri: 'https://hayamimi.example/',
  });
  expect(await signIn()).toBeNull();
});

test('Google gives a fresh token, null when cancelled, and fails without a token', async () => {
  GoogleSignin.signIn
    .mockResolvedValueOnce({type: 'success', data: {idToken: 'token'}})
    .mockResolvedValueOnce({type: 'cancelled', data: null})
    .mockResolvedValueOnce({type: 'success', data: {idToken: null}});
  const signIn = () => identityOn('android').signIn('google', server);
  expect(await signIn()).toEqual({provider: 'google', idToken: 'token'});
  expect(GoogleSignin.configure.mock.lastCall[0].webClientId).toBe('google-web');
  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  expect(await signIn()).toBeNull();
  await expect(signIn()).rejects.toThrow('no identity token');
});
