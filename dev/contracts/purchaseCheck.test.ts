import {LocalStore} from '../server/localStore';
import {describePurchaseCheck} from './purchaseCheck';

describePurchaseCheck('The local store', async () => {
  let now = Date.now();
  const store = new LocalStore({now: () => now});
  return {
    check: store,
    buy: async planId => store.purchase('buyer', planId).receipt,
    async waitUntilAfter(moment) {
      now = moment.getTime() + 1;
    },
    async breakStore() {
      store.unreachable = true;
    },
  };
});
