import {chunk, range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addItems, frontierOf, hasMore, startSearch, takeItems} from './merge';

test('lists in bump order merge into one list in listed order, with every item once', () => {
  const rows = fc.array(fc.record({listed: fc.nat(1000), bumpedAfter: fc.nat(1000)}), {
    maxLength: 40,
  });
  fc.assert(
    fc.property(fc.tuple(rows, rows, rows), fc.integer({min: 1, max: 9}), (lists, pageSize) => {
      const state = startSearch('', ['A', 'B', 'C']);
      const pages = lists.map((list, marketplace) =>
        chunk(
          list
            .map(({listed, bumpedAfter}, n) => ({
              id: `${marketplace}:${n}`,
              listedAt: new Date(listed).toISOString(),
              bumpedAt: new Date(listed + bumpedAfter),
            }))
            .sort((a, b) => b.bumpedAt - a.bumpedAt),
          pageSize,
        ),
      );
      const shown = [];
      while (hasMore(state)) {
        state.streams.forEach((stream, marketplace) => {
          const page = pages[marketplace].shift() ?? [];
          stream.status = pages[marketplace].length > 0 ? 'open' : 'finished';
          stream.frontier = frontierOf(page, 'newest') ?? stream.frontier;
          addItems(state, stream, [...page, ...page], 'newest');
        });
        shown.push(...takeItems(state, 'newest', 5));
      }
      const expected = lists
        .flat()
        .map(({listed}) => listed)
        .sort((a, b) => b - a);
      expect(shown.map(item => Date.parse(item.listedAt))).toEqual(expected);
    }),
  );
});

test('an unranked stream stops when the ranked one needs its next page', () => {
  const state = startSearch('', ['A', 'C']);
  const [ranked, unranked] = state.streams;
  const createItems = (marketplace, count) =>
    range(count).map(index => ({id: `${marketplace}:${index}`, marketplace, priceJpy: index}));
  ranked.frontier = 9;
  unranked.frontier = null;
  addItems(state, ranked, createItems('A', 10), 'cheapest');
  addItems(state, unranked, createItems('C', 50), 'cheapest');

  const items = takeItems(state, 'cheapest', 30);
  expect(items.map(item => item.marketplace).join('')).toBe('AC'.repeat(10));
});
