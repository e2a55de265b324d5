import {randomUUID} from 'node:crypto';
import {shareTestServer} from '../../server/test/testServer';
import {createDevControls} from '../device/devControls';
import {createLocalBilling} from '../device/localBilling';
import {describeBilling} from './billing';

const ANSWERS = {paid: 'Buy', failed: 'Fail the payment', cancelled: null};

const server = shareTestServer();

describeBilling('The local store', () => {
  const controls = createDevControls(server.devUrl);
  const storeAccount = randomUUID();
  return {
    install: sheet =>
      createLocalBilling(
        controls,
        () => storeAccount,
        async () => ANSWERS[sheet],
      ),
  };
});
