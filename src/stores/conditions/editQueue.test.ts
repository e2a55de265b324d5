import {draftOf} from '@hayamimi/core';
import fc from 'fast-check';
import {showMessage} from 'react-native-flash-message';
import {
  deleteCondition,
  findCondition,
  reapplyRefusal,
  refreshConditions,
  saveCondition,
  setConditionActive,
  useConditions,
  useEditQueue,
  useLimitPrompt,
} from '.';
import {startBackend} from '../../test/backend';
import {aCondition, aDraft, idOf, several} from '../../test/examples';
import {setNetwork, settled, startPhone} from '../../test/phone';

jest.mock('react-native-flash-message', () => ({showMessage: jest.fn()}));

const ID = idOf(1);
let backend, phone;

async function start(conditions = [aCondition(1)]) {
  phone = await startPhone();
  backend = startBackend();
  backend.addConditions(conditions);
  await refreshConditions();
}

const edit = fields => saveCondition(ID, {...findCondition(ID), ...fields});

const reconnect = () => {
  setNetwork(true);
  return refreshConditions();
};

test('offline edits show at once as waiting, survive a restart, and do not conflict with each other', async () => {
  await start();
  setNetwork(false);
  edit({keyword: 'lens'});
  edit({priceMax: 5000});
  await phone.restart();
  expect(findCondition(ID)).toMatchObject({keyword: 'lens', priceMax: 5000, waiting: true});

  await reconnect();
  expect(backend.conditions.get(ID)).toMatchObject({keyword: 'lens', priceMax: 5000});
  expect(useEditQueue.getState()).toEqual({edits: [], refusals: []});
});

test("in a conflict the server's copy wins, and reapplying keeps both edits", async () => {
  await start();
  setNetwork(false);
  edit({keyword: 'lens'});
  edit({active: false});
  backend.addConditions([aCondition(1, {priceMax: 9000, version: 2})]);
  await reconnect();
  expect(findCondition(ID)).toMatchObject({keyword: 'camera 1', priceMax: 9000, active: true});

  await phone.restart();
  reapplyRefusal(useEditQueue.getState().refusals[0]);
  await settled();
  expect(backend.conditions.get(ID)).toMatchObject({
    keyword: 'lens',
    priceMax: 9000,
    active: false,
  });
});

test('a change made elsewhere while the editor was open is a conflict, not overwritten', async () => {
  await start();
  const opened = findCondition(ID);
  backend.addConditions([aCondition(1, {priceMax: 9000, version: 2})]);
  await refreshConditions();
  saveCondition(ID, {...opened, keyword: 'lens'}, opened);
  await settled();
  expect(backend.conditions.get(ID).priceMax).toBe(9000);
  expect(useEditQueue.getState().refusals).toMatchObject([{cause: 'changed'}]);
});

test("the user's own edit landing while the editor was open is no conflict", async () => {
  await start();
  edit({active: false});
  const opened = findCondition(ID);
  await settled();
  saveCondition(ID, {...opened, keyword: 'lens'}, opened);
  await settled();
  expect(backend.conditions.get(ID)).toMatchObject({keyword: 'lens', active: false});
});

test('an edit to a condition deleted elsewhere can bring it back', async () => {
  await start();
  backend.conditions.clear();
  edit({keyword: 'lens'});
  await settled();
  expect(findCondition(ID)).toBeUndefined();

  reapplyRefusal(useEditQueue.getState().refusals[0]);
  await settled();
  expect(backend.conditions.get(ID).keyword).toBe('lens');
});

test('a sixth activation is blocked with the prompt, and nothing is sent', async () => {
  await start(several(6, number => aCondition(number, {active: number > 1})));
  setConditionActive(ID, true);
  await settled();
  expect(useLimitPrompt.getState().conditionId).toBe(ID);
  expect(backend.requests).toEqual(['get /v1/conditions']);
});

test('an offline activation that the server finds over the limit is kept, paused, with a notice', async () => {
  await start();
  setNetwork(false);
  saveCondition(idOf(2), aDraft({keyword: 'lens'}));
  backend.activeLimit = 1;
  await reconnect();
  expect(backend.conditions.get(idOf(2))).toMatchObject({keyword: 'lens', active: false});
  expect(showMessage.mock.lastCall[0].message).toContain('“lens” is saved but paused');
});

const anyId = fc.integer({min: 1, max: 3}).map(idOf);
const anyStep = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      save: anyId,
      keyword: fc.constantFrom('a', 'b', 'c'),
      active: fc.boolean(),
    }),
  },
  {weight: 2, arbitrary: fc.record({remove: anyId})},
  {
    weight: 2,
    arbitrary: fc.record({
      fault: fc.constantFrom('request_lost', 'reply_lost', 'internal', 'rate_limited'),
    }),
  },
  fc.record({network: fc.boolean()}),
  fc.constant({restart: true}),
  {weight: 2, arbitrary: fc.constant({})},
);

test('whatever is lost on the way, the server ends up with exactly what the user last saw', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, {maxLength: 30, size: 'max'}), async steps => {
      await start([]);
      const wanted = new Map();
      const draftsIn = conditions => new Map([...conditions].map(each => [each.id, draftOf(each)]));

      for (const {save, remove, fault, network, restart, ...fields} of steps) {
        if (save) {
          saveCondition(save, wanted.set(save, aDraft(fields)).get(save));
        } else if (remove) {
          wanted.delete(remove);
          deleteCondition(remove);
        } else if (fault) {
          backend.faults.push(fault);
        } else if (network !== undefined) {
          setNetwork(network);
        } else {
          await (restart ? phone.restart() : settled());
        }
        expect(draftsIn(useConditions.getState().list)).toEqual(wanted);
      }

      backend.faults = [];
      await reconnect();
      expect(draftsIn(backend.conditions.values())).toEqual(wanted);
      expect(useEditQueue.getState()).toEqual({edits: [], refusals: []});
    }),
    {numRuns: 100},
  ));
