import {Alert} from 'react-native';
import {createNativeServices} from '../../src/services/native';
import type {Services} from '../../src/services/types';
import {createDevControls} from '../device/devControls';
import {createLocalBilling} from '../device/localBilling';
import {createLocalPushReceiver} from '../device/localPushReceiver';
import type {Ask} from '../device/prompt';
import {createTestLogins} from '../device/testLogins';

const ask: Ask = ({title, message, choices, refusal}) =>
  new Promise(resolve =>
    Alert.alert(title, message, [
      {text: refusal, style: 'cancel', onPress: () => resolve(null)},
      ...choices.map(choice => ({text: choice, onPress: () => resolve(choice)})),
    ]),
  );

/** The phone's own services, with the local gateway, the local store and test logins. */
export function createDevPhoneServices(apiUrl: string, devUrl: string): Services {
  const native = createNativeServices({apiUrl});
  const controls = createDevControls(devUrl);
  const pushToken = `dev-phone-${Math.random().toString(36).slice(2)}`;
  return {
    ...native,
    identity: createTestLogins(controls, ask),
    push: createLocalPushReceiver(devUrl, pushToken, native.connectivity),
    billing: createLocalBilling(controls, () => 'dev-phone', ask),
  };
}
