import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import type {Services} from '../types';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {createIdentity} from './identity';
import {createNotifier} from './notifier';
import {tokenStorage} from './tokenStorage';

interface BuildSettings {
  apiUrl: string;
  googleIosClientId?: string;
}

const systemFormat = () => new Intl.DateTimeFormat().resolvedOptions();

/** Call it from the entry file: it registers handlers that must exist before any screen does. */
export function createNativeServices(settings: BuildSettings): Omit<Services, 'push' | 'billing'> {
  const crashReporter = createCrashReporter();
  const storage = createAsyncStorage('hayamimi');
  return {
    apiUrl: settings.apiUrl,
    crashReporter,
    storage,
    tokenStorage,
    connectivity: createConnectivity(settings.apiUrl),
    notifier: createNotifier(storage, crashReporter),
    identity: createIdentity(settings.googleIosClientId),
    // `canOpenURL` says no on Android 11 for apps that the manifest does not list, so just open.
    links: {open: url => Linking.openURL(url)},
    locale: {languageTag: () => systemFormat().locale, timeZone: () => systemFormat().timeZone},
  };
}
