import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {DEVICE_KEY, type DeviceSettings} from './deviceSettings';

const newDevice = (): DeviceSettings => ({
  token: null,
  permission: 'unasked',
  languageTag: null,
  colorScheme: null,
  airplaneMode: false,
  pushToken: crypto.randomUUID(),
  storeAccount: crypto.randomUUID(),
  beforeSample: null,
});

export const useDevice = create(persist(newDevice, {name: DEVICE_KEY}));

// Stores the random ids at once, so that every window of this device reads the same ones.
useDevice.setState({});

// The studio and the phone are two windows, and each hears what the other changes.
window.addEventListener('storage', ({key}) => {
  if (key === DEVICE_KEY) {
    useDevice.persist.rehydrate();
  }
});
