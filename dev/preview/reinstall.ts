import {controls} from './controls';
import type {DeviceSettings, Installation} from './deviceSettings';
import {useDevice} from './useDevice';

const FIRST_LAUNCH: Installation = {token: null, permission: 'unasked', storage: {}};

/** Replaces all that the app has stored. The new push token restarts the phone. */
export function reinstall(
  {storage, ...session} = FIRST_LAUNCH,
  beforeSample: DeviceSettings['beforeSample'] = null,
): void {
  localStorage.clear();
  Object.entries(storage).forEach(([key, value]) => localStorage.setItem(key, value));
  useDevice.setState({...session, beforeSample, pushToken: crypto.randomUUID()});
}

export async function switchToSampleAccount(): Promise<void> {
  const sample = await controls.openSampleAccount();
  const {token, permission, beforeSample} = useDevice.getState();
  reinstall(
    {token: sample.token, permission: 'granted', storage: {}},
    beforeSample ?? {token, permission, storage: {...localStorage}},
  );
}
