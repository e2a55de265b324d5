import NetInfo from '@react-native-community/netinfo';
import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';
import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {tokenStorage} from './tokenStorage';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'without a prompt'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

describe('the keychain', () => {
  test('tells a missing token from a read that fails', async () => {
    getGenericPassword
      .mockResolvedValueOnce({password: 'token'})
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(new Error('locked'));
    expect(await tokenStorage.read()).toBe('token');
    expect(await tokenStorage.read()).toBeNull();
    await expect(tokenStorage.read()).rejects.toThrow('locked');
  });

  test('holds the token under one lasting name, where a locked phone can read it', async () => {
    const service = 'app.hayamimi.session';
    setGenericPassword.mockResolvedValueOnce({service});
    await Promise.all([tokenStorage.write('token'), tokenStorage.read(), tokenStorage.clear()]);
    expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
      service,
      accessible: 'after first unlock',
      storage: 'without a prompt',
    });
    expect(getGenericPassword).toHaveBeenCalledWith({service});
    expect(resetGenericPassword).toHaveBeenCalledWith({service});
  });

  test('reports a write that stored nothing', async () => {
    setGenericPassword.mockResolvedValueOnce(false);
    await expect(tokenStorage.write('token')).rejects.toThrow('did not store');
  });
});

test('connectivity probes our backend, and counts an unknown state as online', () => {
  const listener = jest.fn();
  createConnectivity('https://api.example').subscribe(listener);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example/healthz');

  const report = NetInfo.addEventListener.mock.lastCall[0];
  report({isConnected: null, isInternetReachable: null});
  report({isConnected: true, isInternetReachable: null});
  report({isConnected: true, isInternetReachable: false});
  report({isConnected: false, isInternetReachable: null});
  expect(listener.mock.calls.flat()).toEqual([true, true, false, false]);
});

describe('crash reports', () => {
  const reportWith = firebaseApps => {
    getApps.mockReturnValue(firebaseApps);
    const reporter = createCrashReporter();
    reporter.setAccountId('account-1');
    reporter.recordError('thrown text');
  };

  test('carry the account id, and anything that was thrown', () => {
    reportWith([{name: '[DEFAULT]'}]);
    expect(setUserId).toHaveBeenCalledWith('crashlytics', 'account-1');
    expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('thrown text'));
  });

  test('go only to the log in a build without Firebase’s config', () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    reportWith([]);
    expect(getCrashlytics).not.toHaveBeenCalled();
    expect(warn).toHaveBeenCalledWith('thrown text');
  });
});
