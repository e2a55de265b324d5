import {provideServices} from '../services/registry';
import type {Services, Unsubscribe} from '../services/types';
import {handlePush} from './handlePush';

let listening: {services: Services; stop?: Unsubscribe} | undefined;

/**
 * Takes in the services and starts hearing the gateway. An entry file calls this before anything
 * renders, because a push can start the app with no screen. Calling it again changes nothing.
 */
export function listenForPushes(services: Services): void {
  if (listening?.services !== services) {
    listening?.stop?.();
    provideServices(services);
    listening = {services, stop: services.push?.onSilentPush(handlePush)};
  }
}
