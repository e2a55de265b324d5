import {fireEvent, screen} from '@testing-library/react-native';
import {startBackend} from '../../test/backend';
import {startPhone} from '../../test/phone';
import {renderApp, step} from '../../test/renderApp';

const press = text => step(() => fireEvent.press(screen.getByText(text)));

async function openSettings(billing) {
  startBackend();
  const {services} = await startPhone();
  await renderApp({...services, billing});
  await press('Settings');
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
