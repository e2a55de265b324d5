import type {NotificationPermission} from '../../src/services/types';

export interface Installation {
  token: string | null;
  permission: NotificationPermission;
  storage: Record<string, string>;
}

/** What a phone's operating system holds for the app. */
export interface DeviceSettings extends Omit<Installation, 'storage'> {
  /** These two follow the browser while they are null. */
  languageTag: string | null;
  colorScheme: 'light' | 'dark' | null;
  airplaneMode: boolean;
  pushToken: string;
  /** Who is signed in to the local store. */
  storeAccount: string;
  /** While the sample account is in use, the installation to go back to. */
  beforeSample: Installation | null;
}

/** Where the settings live in `localStorage`. */
export const DEVICE_KEY = 'preview.device';
