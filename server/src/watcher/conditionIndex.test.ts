import {compileCriteria, fold, judge} from '@hayamimi/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {ConditionIndex} from './conditionIndex';

const text = maxLength =>
  fc.string({unit: fc.constantFrom(...'abB12カかー本𠮷 -'), minLength: 1, maxLength, size: 'max'});

test('through any adds, edits and removals, the index finds exactly what a full scan finds', () => {
  const edits = fc.array(fc.tuple(fc.nat(40), fc.option(text(6))), {minLength: 30, maxLength: 100});
  let matchCount = 0;
  fc.assert(
    fc.property(edits, fc.array(text(30), {minLength: 10}), (changes, titles) => {
      const index = new ConditionIndex();
      const all = new Map();
      for (const [id, keyword] of changes) {
        index.remove(id);
        all.delete(id);
        if (keyword) {
          const filters = {
            priceMin: null,
            priceMax: null,
            conditions: [],
            category: null,
            marketplaces: ['A'],
          };
          all.set(id, {id, ...compileCriteria({keyword, excludeWords: [], ...filters})});
          index.add(all.get(id));
        }
      }
      for (const title of titles) {
        const matchIds = conditions =>
          conditions
            .filter(each => judge(each, {title, marketplace: 'A'}) === 'match')
            .map(({id}) => id)
            .sort();
        const candidates = [];
        index.forEachCandidate(fold(title), candidate => candidates.push(candidate));
        expect(matchIds(candidates)).toEqual(matchIds([...all.values()]));
        matchCount += matchIds(candidates).length;
      }
    }),
  );
  expect(matchCount).toBeGreaterThan(1000);
});
