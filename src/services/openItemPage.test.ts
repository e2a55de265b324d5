import {startBackend} from '../test/backend';
import {anItem} from '../test/examples';
import {startPhone} from '../test/phone';
import {openItemPage} from './openItemPage';

test.each([
  [{pageUrl: 'https://a.example/items/1'}, true],
  [{pageUrl: 'https://a.example/items/1', marketplace: 'B'}, false],
  [{pageUrl: 'https://a.example.other.example/items/1'}, false],
  [{pageUrl: 'https://a.example@other.example/'}, false],
  [{pageUrl: 'http://a.example/items/1'}, false],
  [{pageUrl: 'tel:0'}, false],
])('%j opens: %s', async (fields, opens) => {
  const {services} = await startPhone();
  startBackend();
  await openItemPage(anItem(1, fields));
  expect(services.links.open.mock.calls).toEqual(opens ? [[fields.pageUrl]] : []);
});
