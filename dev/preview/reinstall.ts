import {controls} from './controls';
import type {DeviceSettings} from './deviceSettings';
import {useDevice} from './useDevice';

/** Empties the app's storage, as deleting the app does. The new push token restarts the phone. */
export function reinstall(settings: Partial<DeviceSettings> = {}): void {
  localStorage.clear();
  useDevice.setState({
    token: null,
    permission: settings.token ? 'granted' : 'unasked',
    pushToken: crypto.randomUUID(),
    beforeSample: null,
    ...settings,
  });
}

export async function switchToSampleAccount(): Promise<void> {
  const sample = await controls.openSampleAccount();
  const {token, beforeSample} = useDevice.getState();
  reinstall({token: sample.token, beforeSample: beforeSample ?? {token}});
}
