import {create} from 'zustand';
import {createPressQueue} from '../../../src/services/native/pressQueue';
import type {LocalNotification, Notifier} from '../../../src/services/types';
import {useDevice} from '../useDevice';
import {ask} from './prompts';

const MAX_BANNERS = 3;

export const useBanners = create<{banners: LocalNotification[]}>(() => ({banners: []}));

const presses = createPressQueue();

const bannersExcept = (id: string) => useBanners.getState().banners.filter(each => each.id !== id);

export const dismissBanner = (id: string) => useBanners.setState({banners: bannersExcept(id)});

export function pressBanner({id, target}: LocalNotification) {
  dismissBanner(id);
  presses.add(id, target);
}

async function askToAllow(title: string, message: string) {
  const choice = await ask({title, message, choices: ['Allow'], refusal: 'Don’t allow'});
  const permission = choice ? 'granted' : 'denied';
  useDevice.setState({permission});
  return permission;
}

export const bannerNotifier: Notifier = {
  getPermission: async () => useDevice.getState().permission,
  async requestPermission() {
    const {permission} = useDevice.getState();
    // A phone asks once. After that, only its settings change the answer.
    return permission === 'unasked'
      ? askToAllow('“Hayamimi” would like to send you notifications', 'They appear as banners.')
      : permission;
  },
  async openSystemSettings() {
    await askToAllow('System settings', 'Allow notifications from Hayamimi?');
    // Coming back from a phone's settings brings the app to the front again.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  async show(notification) {
    if (useDevice.getState().permission === 'granted') {
      const banners = [notification, ...bannersExcept(notification.id)];
      useBanners.setState({banners: banners.slice(0, MAX_BANNERS)});
    }
  },
  onPress: presses.listen,
};
