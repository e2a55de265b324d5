import {conditionDraftSchema, draftOf} from '@hayamimi/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fitToLimit} from './activeLimit';
import {applyChanges, creation, rebase, removal, reversal, revision, toBatch} from './changes';

const row = (id, rest = {}) => ({
  ...conditionDraftSchema.parse({keyword: id, marketplaces: ['A']}),
  id,
  lastMatchAt: null,
  version: 1,
  ...rest,
});
const byId = (...rows) => new Map(rows.map(entry => [entry.id, entry]));
const draftsIn = rows => Object.fromEntries([...rows].map(([id, entry]) => [id, draftOf(entry)]));
const countActive = rows => [...rows.values()].filter(entry => entry.active).length;

const ACTIONS = [
  removal,
  entry => revision(entry, {active: !entry.active}),
  entry => revision(entry, {priceMax: 500}),
  entry => creation(entry, `copy of ${entry.id}`),
];
const edits = fc.array(fc.tuple(fc.boolean(), fc.constantFrom(...ACTIONS))).map(picks => {
  const rows = picks.map(([active], index) => row(`row ${index}`, {active}));
  return {stored: byId(...rows), changes: picks.map(([, act], index) => act(rows[index]))};
});

test('reversing any edit restores the list', () => {
  fc.assert(
    fc.property(edits, ({stored, changes}) => {
      const undone = applyChanges(applyChanges(stored, changes), changes.map(reversal));
      expect(draftsIn(undone)).toEqual(draftsIn(stored));
    }),
  );
});

test('an edit that has already arrived is neither sent again nor a conflict', () => {
  fc.assert(
    fc.property(edits, ({stored, changes}) => {
      expect(toBatch(applyChanges(stored, changes), changes)).toEqual({
        batch: {save: [], remove: []},
        conflicts: [],
      });
    }),
  );
});

test('any edit activates as much as the limit allows, and no more', () => {
  fc.assert(
    fc.property(edits, fc.nat(3), ({stored, changes}, room) => {
      const {fitted, leftPaused} = fitToLimit(changes, room);
      const wanted = countActive(applyChanges(stored, changes));
      const allowed = Math.min(wanted, countActive(stored) + room);
      expect(countActive(applyChanges(stored, fitted))).toBe(allowed);
      expect(leftPaused).toBe(wanted - allowed);
    }),
  );
});

test('a condition changed elsewhere is neither overwritten nor deleted, and the rest go ahead', () => {
  const changes = [revision(row('a'), {priceMax: 5}), removal(row('b')), removal(row('c'))];
  const stored = byId(row('a', {active: false}), row('b', {priceMin: 1}), row('c', {version: 3}));
  expect(toBatch(stored, changes)).toEqual({
    batch: {save: [], remove: [{id: 'c', version: 3}]},
    conflicts: changes.slice(0, 2),
  });
});

test('reapplying keeps what was changed elsewhere in other fields', () => {
  const {after} = rebase(revision(row('a'), {priceMax: 5}), row('a', {active: false, priceMax: 9}));
  expect(after).toMatchObject({active: false, priceMax: 5});
});
