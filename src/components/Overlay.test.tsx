import {fireEvent, screen} from '@testing-library/react-native';
import {refreshAll} from '../sync/refreshAll';
import {startBackend} from '../test/backend';
import {aCondition, aMatch, anItem, NOW} from '../test/examples';
import {startPhone} from '../test/phone';
import {pressLabel, pressText, renderApp, step} from '../test/renderApp';
import {showItemMenu} from './items/ItemMenu';

let backend, services;

beforeEach(async () => {
  ({services} = await startPhone());
  backend = startBackend();
  backend.addConditions([aCondition(1)]);
  backend.matches = [aMatch(1)];
  await renderApp(services);
});

const openHealthSheet = () => step(() => fireEvent.press(screen.getByTestId('health')));

const pressNotification = () =>
  step(() => services.notifier.onPress.mock.lastCall[0]({screen: 'item', itemId: 'A:1'}));

test('a dialog waits until the open sheet has closed', async () => {
  await openHealthSheet();
  backend.account.lapse = {at: NOW, pausedCount: 0};
  await step(refreshAll);
  expect(screen.queryByText('Your Pro plan has ended')).toBeNull();

  await pressLabel('Close');
  expect(screen.getByText('Your Pro plan has ended')).toBeOnTheScreen();
});

test('a sheet inside another opens at once', async () => {
  await pressText('Search');
  await pressLabel('Filters');
  await pressText('Any category');
  expect(screen.getByText('Cameras')).toBeOnTheScreen();
});

test.each([
  ['Marketplace status', openHealthSheet],
  ['Open page', () => step(() => showItemMenu(anItem(2)))],
])('the sheet with "%s" closes when a notification opens an item', async (text, openSheet) => {
  await openSheet();
  expect(screen.getByText(text)).toBeOnTheScreen();
  await pressNotification();
  expect(screen.queryByText(text, {includeHiddenElements: true})).toBeNull();
});
