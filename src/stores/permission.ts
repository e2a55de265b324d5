import {create} from 'zustand';
import {services} from '../services/registry';
import type {NotificationPermission} from '../services/types';

/** Null until the system has been asked. */
export const usePermission = create<{permission: NotificationPermission | null}>(() => ({
  permission: null,
}));

export async function refreshPermission(): Promise<void> {
  usePermission.setState({permission: await services().notifier.getPermission()});
}

/** The system asks only once. After a refusal, only its settings can allow notifications. */
export async function askForNotifications(): Promise<void> {
  const {notifier} = services();
  if (usePermission.getState().permission === 'denied') {
    await notifier.openSystemSettings();
  } else {
    usePermission.setState({permission: await notifier.requestPermission()});
  }
}
