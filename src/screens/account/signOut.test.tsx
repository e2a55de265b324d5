import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {findCondition, saveCondition} from '../../stores/conditions';
import {refreshAll} from '../../sync/refreshAll';
import {startBackend} from '../../test/backend';
import {aDraft, idOf} from '../../test/examples';
import {startPhone} from '../../test/phone';
import {pressText, renderApp, step} from '../../test/renderApp';

const SESSION_REVOKED = 'This phone was signed out of its account.';

let backend, phone;

beforeEach(async () => {
  phone = await startPhone();
  backend = startBackend();
  backend.account.providerLinks = {apple: 'subject'};
  await renderApp(phone.services);
  AccessibilityInfo.announceForAccessibility.mockClear();
});

async function queueEdit() {
  backend.failingRoutes = ['put conditions'];
  await step(() => saveCondition(idOf(1), aDraft({keyword: 'lens'})));
}

async function confirmSignOut() {
  await pressText('Settings');
  await pressText('Sign out');
  await pressText('Sign out');
}

test('queued edits are sent before signing out', async () => {
  await queueEdit();
  backend.failingRoutes = [];
  await confirmSignOut();
  expect(backend.conditions.get(idOf(1)).keyword).toBe('lens');
  expect(phone.keychain.token).not.toBe('first-token');
});

test('signing out fails while a queued edit cannot be sent', async () => {
  await queueEdit();
  await confirmSignOut();
  expect(findCondition(idOf(1)).keyword).toBe('lens');
  expect(phone.keychain.token).toBe('first-token');
});

test('a session revoked elsewhere is announced', async () => {
  backend.tokens = [];
  await step(refreshAll);
  expect(screen.getByText(SESSION_REVOKED)).toBeOnTheScreen();
});

test('a sign-out on this phone is not announced as a revoked session', async () => {
  await confirmSignOut();
  expect(phone.keychain.token).not.toBe('first-token');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(SESSION_REVOKED);
});
