import {provideServices} from '../services/registry';
import {useLimitPrompt} from '../stores/conditions';
import {useConnection} from '../stores/connection';
import {STORED} from '../stores/loadStores';
import {useSession} from '../stores/session';

export const setNetwork = hasNetwork => useConnection.setState({hasNetwork});

/** Lets every request in flight finish. */
export const settled = () => new Promise(jest.requireActual('node:timers').setImmediate);

/** A signed-in phone whose services are all in memory, with the app's stores read from it. */
export async function startPhone(stored = {}) {
  const disk = new Map(Object.entries(stored));
  const keychain = {token: 'first-token'};
  const services = {
    apiUrl: 'https://api.example',
    tokenStorage: {
      read: jest.fn(async () => keychain.token),
      write: async token => void (keychain.token = token),
      clear: async () => void (keychain.token = null),
    },
    storage: {
      getItem: jest.fn(async key => disk.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void disk.set(key, value)),
    },
    connectivity: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    notifier: {getPermission: async () => 'granted', show: jest.fn(), onPress: jest.fn()},
    links: {open: jest.fn()},
    crashReporter: {setAccountId: jest.fn(), recordError: jest.fn()},
    identity: {providers: () => []},
    locale: {languageTag: jest.fn(() => 'en-GB'), timeZone: () => 'Asia/Tokyo'},
    push: null,
    billing: null,
  };

  /** Loses everything but the disk and the keychain. */
  async function restart() {
    await settled();
    provideServices({...services, storage: {setItem: async () => {}}});
    for (const store of [useSession, useConnection, useLimitPrompt, ...STORED]) {
      store.setState(store.getInitialState());
    }
    provideServices(services);
    await Promise.all(STORED.map(store => store.persist.rehydrate()));
  }

  await restart();
  return {services, disk, keychain, restart};
}
