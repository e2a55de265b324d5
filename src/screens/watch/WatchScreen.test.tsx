import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {Card} from '../../components/Card';
import {refreshAll} from '../../sync/refreshAll';
import {startBackend} from '../../test/backend';
import {aCondition, aMatch, anItem, idOf, several} from '../../test/examples';
import {startPhone} from '../../test/phone';
import {pressLabel, pressText, renderApp, resumeFromBackground, step} from '../../test/renderApp';

jest.mock('../../components/Card', () => {
  const actual = jest.requireActual('../../components/Card');
  return {...actual, Card: jest.fn(actual.Card)};
});

let backend, services;

beforeEach(async () => {
  ({services} = await startPhone());
  backend = startBackend();
  backend.account.tier = 'pro';
  backend.addConditions(several(300, aCondition));
  backend.matches = several(5, aMatch);
  await renderApp(services);
});

async function cardsRedrawnBy(action) {
  Card.mockClear();
  await step(action);
  return Card.mock.calls.length;
}

test('pulling the feed down refreshes it', async () => {
  backend.matches.unshift(aMatch(6));
  expect(screen.queryByText('Film camera no. 6')).toBeNull();
  await step(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
  expect(screen.getByText('Film camera no. 6')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('coming back to the app refreshes it', async () => {
  backend.matches.unshift(aMatch(6));
  await resumeFromBackground();
  expect(screen.getByText('Film camera no. 6')).toBeOnTheScreen();
});

test('an open item is read again on return from the marketplace', async () => {
  await pressText('Film camera no. 5');
  backend.matches[0] = aMatch(5, {item: anItem(5, {priceJpy: 9900})});
  await resumeFromBackground();
  expect(screen.getByText('¥9,900')).toBeOnTheScreen();
  expect(screen.getByText('Price trend')).toBeOnTheScreen();
});

test('one change redraws one row of the feed', async () => {
  expect(await cardsRedrawnBy(refreshAll)).toBe(0);
  backend.matches.unshift(aMatch(6));
  expect(await cardsRedrawnBy(refreshAll)).toBe(1);
  backend.matches[3] = aMatch(3, {item: anItem(3, {status: 'sold'})});
  expect(await cardsRedrawnBy(refreshAll)).toBe(1);
  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

test('one change redraws one row of 300 conditions', async () => {
  await step(() => fireEvent.press(screen.getByRole('tab', {name: 'Conditions'})));
  backend.addConditions([aCondition(2, {active: false, version: 2})]);
  expect(await cardsRedrawnBy(refreshAll)).toBe(1);
  expect(screen.getByText('299 of 300 active')).toBeOnTheScreen();
});

test('a row says how far below the going price its item is', async () => {
  backend.matches.unshift(aMatch(6, {percentBelowGoing: 18}));
  await step(refreshAll);
  expect(screen.getByText('18% below going price')).toBeOnTheScreen();
});

test('a screen that crashes is reported under the account, and can be tried again', async () => {
  const crash = new Error('Broken row');
  const throwCrash = () => {
    throw crash;
  };
  backend.matches.unshift(aMatch(6));
  // React itself logs what a boundary catches.
  await console.error.withImplementation(
    () => {},
    () => Card.withImplementation(throwCrash, () => step(refreshAll)),
  );
  expect(services.crashReporter.setAccountId).toHaveBeenLastCalledWith(idOf(0));
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(crash);

  await step(() => fireEvent.press(screen.getByRole('button', {name: 'Try again'})));
  expect(screen.getByText('Film camera no. 6')).toBeOnTheScreen();
});

test('an empty Favourites list leads to Search', async () => {
  await pressLabel('Favourites');
  await pressText('Search for items');
  expect(screen.getByText('Four marketplaces, one search')).toBeOnTheScreen();
});
