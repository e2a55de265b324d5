import notifee, {AndroidImportance, AuthorizationStatus, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import axios from 'axios';
import {Linking, Platform} from 'react-native';
import {createNotifier} from './notifier';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {},
}));
// Makes Notifee's validator check the options of both systems.
jest.mock('@notifee/react-native/dist/utils', () => ({
  ...jest.requireActual('@notifee/react-native/dist/utils'),
  isAndroid: true,
  isIOS: true,
}));

const target = {screen: 'item', itemId: 'A:1'};
const match = {id: 'push-1', title: '¥980', body: 'Lens', imageUrl: null, quiet: false, target};

function startOn(system, {version = 34, status = AuthorizationStatus.DENIED, initial = null} = {}) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  Object.assign(notifee, {
    createChannels: jest.fn(),
    // Notifee's own check, which it runs before anything reaches the system.
    displayNotification: jest.fn(validateNotification),
    getInitialNotification: async () => initial,
    getNotificationSettings: async () => ({authorizationStatus: status}),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  });
  const disk = new Map();
  const storage = {getItem: key => disk.get(key), setItem: (key, value) => disk.set(key, value)};
  return createNotifier(storage, {recordError: jest.fn()});
}

async function shownOn(system, fields) {
  await startOn(system).show({...match, ...fields});
  return notifee.displayNotification.mock.results[0].value;
}

describe('showing', () => {
  const sellersText = {title: '<b>¥1</b>', body: 'R&D <img src=x>\nsecond line'};

  test('escapes a seller’s text on Android, which reads it as HTML', async () => {
    const body = 'R&amp;D &lt;img src=x&gt;<br>second line';
    expect(await shownOn('android', sellersText)).toMatchObject({
      title: '&lt;b&gt;¥1&lt;/b&gt;',
      body,
      android: {style: {text: body}, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    });
  });

  test('leaves it alone on iOS, and attaches the photo', async () => {
    const url = 'https://a.example/1.jpg';
    jest.spyOn(axios, 'head').mockResolvedValueOnce({status: 200});
    expect(await shownOn('ios', {...sellersText, imageUrl: url})).toMatchObject({
      ...sellersText,
      ios: {attachments: [{url}]},
    });
  });

  test('omits the photo when its host times out', async () => {
    jest.spyOn(axios, 'head').mockRejectedValueOnce(new Error('timeout of 2000ms exceeded'));
    const {title, ios} = await shownOn('ios', {imageUrl: 'https://a.example/1.jpg'});
    expect([title, ios.attachments]).toEqual(['¥980', undefined]);
  });

  test.each([
    [false, AndroidImportance.HIGH, 'default'],
    [true, AndroidImportance.LOW, undefined],
  ])('with quiet %s uses importance %s and sound %s', async (quiet, importance, sound) => {
    const {android, ios} = await shownOn('android', {quiet});
    const channel = notifee.createChannels.mock.lastCall[0].find(
      ({id}) => id === android.channelId,
    );
    expect([channel.importance, channel.sound, ios.sound]).toEqual([importance, sound, sound]);
  });
});

describe('permission', () => {
  test('is unasked on Android 13 until we have asked', async () => {
    const notifier = startOn('android', {version: 33});
    expect(await notifier.getPermission()).toBe('unasked');
    expect(await notifier.requestPermission()).toBe('denied');
  });

  test.each([
    ['android', 32, AuthorizationStatus.DENIED, 'denied'],
    ['android', 32, AuthorizationStatus.AUTHORIZED, 'granted'],
    ['ios', '18.0', AuthorizationStatus.NOT_DETERMINED, 'unasked'],
    ['ios', '18.0', AuthorizationStatus.DENIED, 'denied'],
    ['ios', '18.0', AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('on %s %s with status %s is %s', async (system, version, status, permission) => {
    expect(await startOn(system, {version, status}).getPermission()).toBe(permission);
  });

  test('is denied when only the alerts channel is switched off', async () => {
    const notifier = startOn('android', {status: AuthorizationStatus.AUTHORIZED});
    notifee.isChannelBlocked.mockResolvedValue(true);
    expect(await notifier.getPermission()).toBe('denied');
  });

  test('is changed in the settings that each system can open', async () => {
    await startOn('android').openSystemSettings();
    expect(notifee.openNotificationSettings).toHaveBeenCalled();
    await startOn('ios').openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a press', () => {
  const notification = {id: 'push-1', data: target};

  test('that starts the app is heard once, when navigation is ready', async () => {
    const notifier = startOn('android', {initial: {notification}});
    const report = notifee.onBackgroundEvent.mock.lastCall[0];
    await report({type: EventType.PRESS, detail: {notification}});

    const listener = jest.fn();
    notifier.onPress(listener)();
    notifier.onPress(listener);
    await report({type: EventType.PRESS, detail: {notification}});
    expect(listener.mock.calls).toEqual([[target]]);
  });

  test('on an unknown target opens the feed, and a dismissal opens nothing', async () => {
    const listener = jest.fn();
    startOn('ios').onPress(listener);
    const report = notifee.onForegroundEvent.mock.lastCall[0];
    await report({type: EventType.DISMISSED, detail: {notification}});
    await report({type: EventType.PRESS, detail: {notification: {id: 'old', data: {page: '1'}}}});
    expect(listener.mock.calls).toEqual([[{screen: 'feed'}]]);
  });
});
