import {systemClock} from '@hayamimi/server/runtime/clock';
import {randomUUID} from 'node:crypto';
import {LocalPushGateway} from '../server/localPushGateway';
import {describePushSender} from './pushSender';

describePushSender('The local gateway', async () => {
  const gateway = new LocalPushGateway(systemClock);
  return {
    sender: gateway,
    async addPhone() {
      const phone = {token: randomUUID(), received: []};
      gateway.devices.on(`token ${phone.token}`, payload => phone.received.push(payload));
      return phone;
    },
    async createDeadToken() {
      gateway.deadTokens.add('uninstalled');
      return 'uninstalled';
    },
    async breakService() {
      gateway.failing = true;
    },
  };
});
