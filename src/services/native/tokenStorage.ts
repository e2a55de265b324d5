import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStorage} from '../types';

const service = 'app.hayamimi.session';

export const tokenStorage: TokenStorage = {
  async read() {
    const stored = await getGenericPassword({service});
    return stored ? stored.password : null;
  },
  async write(token) {
    // A push can wake the app while the phone is locked, with nobody there to answer a prompt.
    const written = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!written) {
      throw new Error('The keychain did not store the session token.');
    }
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
