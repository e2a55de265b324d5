import type {Billing, Capabilities, IdentityProof, Provider, PushReceiver} from '@hayamimi/core';

export type Unsubscribe = () => void;

/** Holds the session token. */
export interface TokenStorage {
  /** Null means that none is stored. A read that fails rejects, and is not "no account". */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Keep each value under 2 MB, which is as much as Android reads back. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Hears the present state, then every change. An unknown state counts as online. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

/** Where pressing a notification leads. */
export type NotificationTarget =
  {screen: 'item'; itemId: string} | {screen: 'feed' | 'conditions' | 'settings'};

export interface LocalNotification {
  /** Showing an id again replaces the earlier notification. */
  id: string;
  /** Title and body are plain text. The notifier escapes them where the system reads markup. */
  title: string;
  body: string;
  imageUrl: string | null;
  /** Shown without sound or vibration. */
  quiet: boolean;
  target: NotificationTarget;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /**
   * Hears each press once. A press made while nobody listens, such as the one that started the
   * app, waits for the next listener: subscribe when navigation is ready.
   */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface LinkOpener {
  /** Opens the address in the app that claims it, or else the browser. Rejects if neither can. */
  open(url: string): Promise<void>;
}

export interface CrashReporter {
  setAccountId(accountId: string | null): void;
  /** Records an error that the app survived. Fatal ones are recorded without being asked. */
  recordError(error: unknown): void;
}

export interface Identity {
  /** The providers that this device can sign in with, given how the server is set up. */
  providers(capabilities: Capabilities): Provider[];
  /** Null when the person cancels. */
  signIn(provider: Provider, capabilities: Capabilities): Promise<IdentityProof | null>;
}

/** Both can change while the app is in the background, so read them again on focus. */
export interface DeviceLocale {
  /** A BCP 47 tag, such as `ja-JP`. */
  languageTag(): string;
  /** An IANA name, such as `Asia/Tokyo`. */
  timeZone(): string;
}

/** Everything the app needs from outside. Each entry point builds these and hands them to `App`. */
export interface Services {
  /** As `https://host`, with no trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  notifier: Notifier;
  links: LinkOpener;
  crashReporter: CrashReporter;
  identity: Identity;
  locale: DeviceLocale;
  /** Without one, alerts arrive only while the app is open. */
  push: PushReceiver | null;
  /** Without one, nothing can be bought. */
  billing: Billing | null;
}
