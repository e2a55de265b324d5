import {screen} from '@testing-library/react-native';
import {startBackend} from '../../test/backend';
import {startPhone} from '../../test/phone';
import {pressText, renderApp, step} from '../../test/renderApp';

const LIFETIME_PLAN = {id: 'lifetime', price: 100, displayPrice: '¥100', trialDays: null};

async function openPaywall(billing) {
  await renderApp({...(await startPhone()).services, billing});
  await pressText('Settings');
  await pressText('Upgrade to Pro');
}

async function openSettings(billing, account = {}) {
  Object.assign(startBackend().account, account);
  const {services} = await startPhone();
  services.links.open.mockResolvedValue(undefined);
  await renderApp({...services, billing});
  await pressText('Settings');
  return services;
}

test('a release that was handed no push and no billing says so, and sells nothing', async () => {
  await openSettings(null);
  expect(screen.getByText(/alerts arrive only while the app is open/)).toBeOnTheScreen();

  await pressText('Upgrade to Pro');
  expect(screen.getByText(/Pro can’t be bought/)).toBeOnTheScreen();
  expect(screen.queryByText('Restore purchases')).toBeNull();
});

test('nothing is sold when the server could not check the purchase', async () => {
  const billing = {getPlans: jest.fn(), getEntitlement: async () => null};
  await openSettings(billing);
  await pressText('Upgrade to Pro');
  expect(screen.getByText(/Pro can’t be bought/)).toBeOnTheScreen();
  expect(billing.getPlans).not.toHaveBeenCalled();
});

test('a subscriber is sent to the store to manage the subscription', async () => {
  const subscriber = {tier: 'pro', proSource: 'yearly', proExpiresAt: '2030-01-01T00:00:00Z'};
  const {links} = await openSettings({getEntitlement: async () => null}, subscriber);
  await pressText('Manage subscription');
  expect(links.open).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('a paid purchase that the server failed to record is sent again without user action', async () => {
  const backend = startBackend();
  backend.capabilities.purchases = true;
  backend.failingRoutes = ['post purchases'];
  let entitlement = null;
  const billing = {
    getPlans: async () => [LIFETIME_PLAN],
    getEntitlement: async () => entitlement,
    async purchase(planId) {
      entitlement = {planId, receipt: 'receipt-1'};
      return {status: 'purchased', entitlement};
    },
  };
  await openPaywall(billing);
  await pressText(/^Buy/);
  expect(backend.account.tier).toBe('free');

  backend.failingRoutes = [];
  await step(() => jest.advanceTimersByTimeAsync(10_000));
  expect(backend.account.tier).toBe('pro');
});

test('plans that the store failed to give can be requested again', async () => {
  startBackend().capabilities.purchases = true;
  const getPlans = jest
    .fn()
    .mockRejectedValueOnce(new Error('Store unavailable'))
    .mockResolvedValue([LIFETIME_PLAN]);
  await openPaywall({getPlans, getEntitlement: async () => null});
  await pressText('Try again');
  expect(screen.getByText('¥100')).toBeOnTheScreen();
});
