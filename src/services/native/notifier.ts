import {SECOND} from '@hayamimi/core';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import axios from 'axios';
import {Linking, Platform} from 'react-native';
import {i18n} from '../../i18n';
import type {CrashReporter, KeyValueStorage, NotificationPermission, Notifier} from '../types';
import {CHANNELS, targetOf, toNotifee} from './notificationContent';
import {createPressQueue} from './pressQueue';

const ASKED_KEY = 'notificationPermissionAsked';
const ANDROID_13 = 33;
const IMAGE_PROBE_TIMEOUT_MS = 2 * SECOND;

/**
 * Notifee downloads the image before it shows anything, with a timeout of 60 s on iOS. That is
 * longer than a background push may run, so a stalled image host would lose the alert.
 */
const isImageHostResponsive = (imageUrl: string): Promise<boolean> =>
  axios.head(imageUrl, {timeout: IMAGE_PROBE_TIMEOUT_MS, validateStatus: () => true}).then(
    () => true,
    () => false,
  );

/** A channel's importance is fixed once it exists, so quiet hours have their own. */
const createChannels = () =>
  notifee.createChannels([
    {
      id: CHANNELS.alerts,
      name: i18n.t('notifications.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    {
      id: CHANNELS.quiet,
      name: i18n.t('notifications.quietChannel'),
      importance: AndroidImportance.LOW,
      vibration: false,
    },
  ]);

export function createNotifier(storage: KeyValueStorage, crashReporter: CrashReporter): Notifier {
  const presses = createPressQueue();
  const press = (notification?: Notification) => {
    if (notification?.id) {
      presses.add(notification.id, targetOf(notification));
    }
  };
  const onEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS) {
      press(detail.notification);
    }
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  notifee
    .getInitialNotification()
    .then(initial => press(initial?.notification), crashReporter.recordError);

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'unasked';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return (await notifee.isChannelBlocked(CHANNELS.alerts)) ? 'denied' : 'granted';
    }
    // From version 13, Android also says "denied" before it has ever asked.
    const mayBeUnasked = Platform.OS === 'android' && Platform.Version >= ANDROID_13;
    return mayBeUnasked && !(await storage.getItem(ASKED_KEY)) ? 'unasked' : 'denied';
  }

  return {
    getPermission,
    async requestPermission() {
      await createChannels();
      await notifee.requestPermission();
      await storage.setItem(ASKED_KEY, 'true');
      return getPermission();
    },
    openSystemSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    async show(notification) {
      await createChannels();
      const {imageUrl} = notification;
      const hasImage = imageUrl !== null && (await isImageHostResponsive(imageUrl));
      await notifee.displayNotification(
        toNotifee(hasImage ? notification : {...notification, imageUrl: null}),
      );
    },
    onPress: presses.listen,
  };
}
