import {fireEvent, screen} from '@testing-library/react-native';
import {startBackend} from '../../test/backend';
import {startPhone} from '../../test/phone';
import {renderApp, step} from '../../test/renderApp';

const press = text => step(() => fireEvent.press(screen.getByText(text)));

async function openSettings(billing, account = {}) {
  Object.assign(startBackend().account, account);
  const {services} = await startPhone();
  services.links.open.mockResolvedValue(undefined);
  await renderApp({...services, billing});
  await press('Settings');
  return services;
}

test('a release that was handed no push and no billing says so, and sells nothing', async () => {
  await openSettings(null);
  expect(screen.getByText(/alerts arrive only while the app is open/)).toBeOnTheScreen();

  await press('Upgrade to Pro');
  expect(screen.getByText(/Pro can’t be bought/)).toBeOnTheScreen();
  expect(screen.queryByText('Restore purchases')).toBeNull();
});

test('nothing is sold when the server could not check the purchase', async () => {
  const billing = {getPlans: jest.fn(), getEntitlement: async () => null};
  await openSettings(billing);
  await press('Upgrade to Pro');
  expect(screen.getByText(/Pro can’t be bought/)).toBeOnTheScreen();
  expect(billing.getPlans).not.toHaveBeenCalled();
});

test('a subscriber is sent to the store to manage the subscription', async () => {
  const subscriber = {tier: 'pro', proSource: 'yearly', proExpiresAt: '2030-01-01T00:00:00Z'};
  const {links} = await openSettings({getEntitlement: async () => null}, subscriber);
  await press('Manage subscription');
  expect(links.open).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
