import NetInfo from '@react-native-community/netinfo';
import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';
import {AppState} from 'react-native';
import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {tokenStorage} from './tokenStorage';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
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

describe('connectivity', () => {
  const listener = jest.fn();
  const emitState = state => NetInfo.addEventListener.mock.lastCall[0](state);

  beforeEach(() => void createConnectivity('https://api.example').subscribe(listener));

  test('probes our backend', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example/healthz');
  });

  test.each([
    [{isConnected: null, isInternetReachable: null}, true],
    [{isConnected: true, isInternetReachable: null}, true],
    [{isConnected: true, isInternetReachable: false}, false],
    [{isConnected: false, isInternetReachable: null}, false],
  ])('reports %j as online: %s', (state, expected) => {
    emitState(state);
    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('ignores a change of signal strength', () => {
    emitState({isConnected: true, details: {strength: 90}});
    emitState({isConnected: true, details: {strength: 40}});
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is checked again when the app returns to the foreground', () => {
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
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
