import type {Connectivity, Services} from '../../../src/services/types';
import {createLocalBilling} from '../../device/localBilling';
import {createLocalPushReceiver} from '../../device/localPushReceiver';
import {createTestLogins} from '../../device/testLogins';
import {controls, devUrl} from '../controls';
import {useDevice} from '../useDevice';
import {bannerNotifier} from './bannerNotifier';
import {ask} from './prompts';

const device = useDevice.getState;

const connectivity: Connectivity = {
  subscribe(listener) {
    const report = () => listener(navigator.onLine && !device().airplaneMode);
    const listening = new AbortController();
    window.addEventListener('online', report, {signal: listening.signal});
    window.addEventListener('offline', report, {signal: listening.signal});
    const unsubscribe = useDevice.subscribe((now, before) => {
      if (now.airplaneMode !== before.airplaneMode) {
        report();
      }
    });
    report();
    return () => {
      listening.abort();
      unsubscribe();
    };
  },
};

export const browserServices: Services = {
  // A page cannot cut its own network, so in airplane mode calls go where no API answers.
  get apiUrl() {
    return window.location.origin + (device().airplaneMode ? '/offline' : '');
  },
  tokenStorage: {
    read: async () => device().token,
    write: async token => void useDevice.setState({token}),
    clear: async () => void useDevice.setState({token: null}),
  },
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  connectivity,
  notifier: bannerNotifier,
  links: {open: async url => void window.open(url, '_blank', 'noopener')},
  crashReporter: {
    setAccountId: accountId => console.debug('Crash reports belong to', accountId),
    recordError: error => console.error(error),
  },
  identity: createTestLogins(controls, ask),
  locale: {
    languageTag: () => device().languageTag ?? navigator.language,
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  push: createLocalPushReceiver(devUrl, device().pushToken, connectivity),
  billing: createLocalBilling(controls, () => device().storeAccount, ask),
};
