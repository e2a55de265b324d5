import type {NotificationPermission} from '../../src/services/types';

/** What a phone's operating system holds for the app. */
export interface DeviceSettings {
  token: string | null;
  permission: NotificationPermission;
  /** These two follow the browser while they are null. */
  languageTag: string | null;
  colorScheme: 'light' | 'dark' | null;
  airplaneMode: boolean;
  pushToken: string;
  /** Who is signed in to the local store. */
  storeAccount: string;
  /** While the sample account is in use, the session to go back to. */
  beforeSample: {token: string | null} | null;
}

/** Where the settings live in `localStorage`. */
export const DEVICE_KEY = 'preview.device';
