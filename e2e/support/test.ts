import {MARKETPLACE_IDS, type PlanId} from '@hayamimi/core';
import {test as base, expect, type Page} from '@playwright/test';
import getPort from 'get-port';
import {createDevControls, type DevControls} from '../../dev/device/devControls';
import {localUrl, serveFrontEnd} from '../../dev/frontEnds';
import {createTestDatabase} from '../../dev/server/databases';
import {startDevBackend} from '../../dev/server/startDevBackend';
import {signUp, type TestAccount} from './accounts';
import {launchPhone, type PhoneOptions} from './phone';
import {buildFolder} from './runFolder';

interface WorkerFixtures {
  /** `test.use({seed: true})` fills the marketplaces with generated listings and sales. */
  seed: boolean;
  backend: {apiUrl: string; devUrl: string; consolePort: number};
  previewUrl: string;
  consoleUrl: string;
}

interface TestFixtures {
  dev: DevControls;
  createAccount(plan?: PlanId): Promise<TestAccount>;
  openPhone(options?: PhoneOptions): Promise<Page>;
}

/** A worker's tests share one database, simulator and clock, and each makes its own accounts. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  seed: [false, {scope: 'worker', option: true}],

  backend: [
    async ({seed}, provide) => {
      const database = await createTestDatabase();
      try {
        const consolePort = await getPort();
        const backend = await startDevBackend({
          databaseUrl: database.url,
          port: 0,
          devPort: 0,
          seed,
          consoleUrl: localUrl(consolePort),
        });
        await provide({apiUrl: backend.apiUrl, devUrl: backend.devUrl, consolePort});
        await backend.close();
      } finally {
        await database.drop();
      }
    },
    {scope: 'worker'},
  ],

  previewUrl: [
    async ({backend}, provide) => {
      const port = await getPort();
      const server = await serveFrontEnd('preview', buildFolder('preview'), port, backend);
      await provide(localUrl(port));
      await server.close();
    },
    {scope: 'worker'},
  ],

  consoleUrl: [
    async ({backend}, provide) => {
      const port = backend.consolePort;
      const server = await serveFrontEnd('console', buildFolder('console'), port, backend);
      await provide(localUrl(port));
      await server.close();
    },
    {scope: 'worker'},
  ],

  dev: async ({backend}, provide) => {
    const dev = createDevControls(backend.devUrl);
    await provide(dev);
    await Promise.all(MARKETPLACE_IDS.map(id => dev.setFault(id, 'none')));
    await dev.setPushesFailing(false);
  },

  createAccount: ({backend, dev}, provide) =>
    provide(async plan => {
      const account = await signUp(backend.apiUrl);
      if (plan) {
        await dev.setPlan(account.accountId, plan);
      }
      return account;
    }),

  openPhone: async ({browser, previewUrl}, provide) => {
    const phones: Page[] = [];
    const uncaught: Error[] = [];
    await provide(async (options = {}) => {
      const phone = await launchPhone(browser, previewUrl, options);
      phones.push(phone.on('pageerror', error => uncaught.push(error)));
      return phone;
    });
    await Promise.all(phones.map(phone => phone.context().close()));
    expect(uncaught, 'errors that the app did not catch').toEqual([]);
  },
});

export {expect};
