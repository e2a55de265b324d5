import {refreshAccount} from '../stores/account';
import {setServerTime} from '../stores/clock';
import {useConditions} from '../stores/conditions';
import {useFeed} from '../stores/feed';
import {startBackend} from '../test/backend';
import {aCondition, aMatch, idOf, NOW} from '../test/examples';
import {setNetwork, startPhone} from '../test/phone';
import {handlePush} from './handlePush';

const aPush = (fields = {}) => ({
  id: 'push-1',
  accountId: idOf(0),
  quiet: false,
  kind: 'new_listing',
  itemId: 'A:1',
  title: 'Nikon F3 <b>&</b> {{price}} $t(common.back)',
  priceJpy: 12_800,
  marketplaceName: 'Alpha',
  imageUrl: 'https://a.example/1.jpg',
  endsAt: null,
  keywords: ['nikon', 'f3'],
  percentBelowGoing: null,
  ...fields,
});

let backend, phone, show;

beforeEach(async () => {
  phone = await startPhone();
  backend = startBackend();
  show = phone.services.notifier.show;
  setServerTime(NOW);
  await refreshAccount();
});

test("an alert leads with the price, keeps the seller's text as it is, and refreshes the feed", async () => {
  backend.matches = [aMatch(1)];
  await handlePush(aPush({quiet: true}));
  expect(show).toHaveBeenCalledWith({
    id: 'push-1',
    title: '¥12,800 · nikon, f3',
    body: 'Nikon F3 <b>&</b> {{price}} $t(common.back)\nAlpha',
    imageUrl: 'https://a.example/1.jpg',
    quiet: true,
    target: {screen: 'item', itemId: 'A:1'},
  });
  expect(useFeed.getState().matches).toEqual(backend.matches);
});

test.each([
  [{percentBelowGoing: 18}, '¥12,800 · 18% below going price', '¥12,800 · 相場より18%安い'],
  [
    {kind: 'auction_ending', endsAt: '2026-03-02T09:09:00Z'},
    '¥12,800 · Ends in 9 min',
    '¥12,800 · あと9分で終了',
  ],
  [
    {kind: 'summary', count: 7, lowestPriceJpy: 900},
    'From ¥900 · 7 new matches',
    '¥900〜 · 新着7件',
  ],
  [
    {kind: 'notice', notice: {topic: 'pro_lapsed', pausedCount: 3}},
    'Your Pro plan has ended',
    'Proプランが終了しました',
  ],
])("%j is worded in the phone's language", async (fields, english, japanese) => {
  await handlePush(aPush(fields));
  phone.services.locale.languageTag.mockReturnValue('ja-JP');
  await handlePush(aPush({...fields, id: 'push-2'}));
  expect(show.mock.calls.map(([{title}]) => title)).toEqual([english, japanese]);
});

test('a push shows once: from two roads at once, again later, and after a restart', async () => {
  await Promise.all([handlePush(aPush()), handlePush(aPush())]);
  await handlePush(aPush());
  await phone.restart();
  await handlePush(aPush());
  expect(show).toHaveBeenCalledTimes(1);
});

test('a push that the system failed to show is shown when it comes again', async () => {
  show.mockRejectedValueOnce(new Error('Busy'));
  await handlePush(aPush());
  await handlePush(aPush());
  expect(show).toHaveBeenCalledTimes(2);
});

test('an alert does not wait for the backend', async () => {
  await phone.restart();
  setNetwork(false);
  await handlePush(aPush());
  expect(show).toHaveBeenCalledTimes(1);
});

test("another account's push is ignored, unless a merge has made that account ours", async () => {
  await handlePush(aPush({accountId: idOf(7)}));
  expect(show).not.toHaveBeenCalled();

  backend.account.id = idOf(7);
  await handlePush(aPush({accountId: idOf(7)}));
  expect(show).toHaveBeenCalledTimes(1);
});

test('a silent push refreshes, and shows nothing', async () => {
  backend.addConditions([aCondition(1)]);
  await handlePush({id: 'hint', accountId: idOf(0), kind: 'silent'});
  expect(useConditions.getState().list).toHaveLength(1);
  expect(show).not.toHaveBeenCalled();
});
