import {fireEvent, screen} from '@testing-library/react-native';
import {Keyboard, ScrollView} from 'react-native';
import {startBackend} from '../../test/backend';
import {startPhone} from '../../test/phone';
import {pressLabel, pressText, renderApp, step} from '../../test/renderApp';

const typeText = (label, text) =>
  step(() => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(async () => {
  startBackend();
  await renderApp((await startPhone()).services);
  await pressText('Create a condition');
});

test('an invalid field at the top is scrolled into view', async () => {
  await pressText('Save');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 0});
});

test('an invalid field at the bottom is scrolled into view', async () => {
  await pressLabel('Auction end alert');
  await typeText('Auction max price', '99999999');
  await typeText('Keyword', 'lens');
  await pressText('Save');
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});

test('saving closes the keyboard, so that it covers no error', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await pressText('Save');
  expect(dismiss).toHaveBeenCalledTimes(1);
});
