import {screen} from '@testing-library/react-native';
import {refreshAll} from '../sync/refreshAll';
import {startBackend} from '../test/backend';
import {aCondition, aMatch} from '../test/examples';
import {startPhone} from '../test/phone';
import {pressText, renderApp, step} from '../test/renderApp';

const REFRESH_FAILED = 'Couldn’t update. Showing what’s saved.';

let backend, services;

beforeEach(async () => {
  ({services} = await startPhone());
  backend = startBackend();
  backend.addConditions([aCondition(1)]);
});

async function renderThenFail(route) {
  await renderApp(services);
  backend.failingRoutes = [route];
  await step(refreshAll);
}

test('conditions that failed to load are not shown as "no conditions" in the feed', async () => {
  backend.failingRoutes = ['get conditions'];
  await renderApp(services);
  expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
  expect(screen.queryByText('Create a condition to start watching.')).toBeNull();
});

test('a cached feed is marked as stale until a refresh succeeds', async () => {
  await renderThenFail('get matches');
  expect(screen.getByText(REFRESH_FAILED)).toBeOnTheScreen();

  backend.failingRoutes = [];
  backend.matches = [aMatch(1)];
  await pressText('Try again');
  expect(screen.getByText('Film camera no. 1')).toBeOnTheScreen();
  expect(screen.queryByText(REFRESH_FAILED)).toBeNull();
});

test('cached conditions are marked as stale after a failed refresh', async () => {
  await renderThenFail('get conditions');
  await pressText('Conditions');
  expect(screen.getByText(REFRESH_FAILED)).toBeOnTheScreen();
  expect(screen.getByText('camera 1')).toBeOnTheScreen();
});

test('a marketplace is not shown as on time when its status failed to refresh', async () => {
  await renderApp(services);
  await pressText('Alpha');
  expect(screen.getByText('on time')).toBeOnTheScreen();

  backend.failingRoutes = ['get marketplaces'];
  await step(refreshAll);
  expect(screen.queryByText('on time')).toBeNull();
});

test('Settings offers a retry when the account failed to load', async () => {
  backend.failingRoutes = ['get account'];
  await renderApp(services);
  await pressText('Settings');
  backend.failingRoutes = [];
  await pressText('Try again');
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

test('Sign in offers a retry when the providers failed to load', async () => {
  services.identity.providers = () => ['apple'];
  backend.failingRoutes = ['get capabilities'];
  await renderApp(services);
  await pressText('Settings');
  await pressText('I already have an account');
  backend.failingRoutes = [];
  await pressText('Try again');
  expect(screen.getByText('Sign in with Apple')).toBeOnTheScreen();
});

test('an item that our server failed to refresh does not blame the marketplace', async () => {
  backend.matches = [aMatch(1)];
  await renderThenFail('get items');
  await pressText('Film camera no. 1');
  expect(screen.getByText(REFRESH_FAILED)).toBeOnTheScreen();
  expect(screen.queryByText(/marketplace isn’t answering/)).toBeNull();
});
