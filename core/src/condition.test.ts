import {expect, test} from 'vitest';
import {endpoints} from './api';
import {conditionDraftSchema, criteriaKey, splitTypedList} from './condition';

const parse = fields =>
  conditionDraftSchema.safeParse({keyword: 'camera', marketplaces: ['A'], ...fields});
const problemsOf = fields =>
  parse(fields).error?.issues.map(({path, message}) => `${path[0]}: ${message}`) ?? [];

test('optional fields may be left out or null', () => {
  const expected = {
    keyword: 'camera',
    excludeWords: [],
    priceMin: null,
    priceMax: null,
    conditions: [],
    category: null,
    marketplaces: ['A'],
    auctionEndAlert: false,
    auctionMaxPrice: null,
    active: true,
  };
  expect(parse({}).data).toEqual(expected);
  expect(parse({excludeWords: null, conditions: null, active: null}).data).toEqual(expected);
});

test.each([
  [{keyword: ' 　'}, 'keyword: keyword_blank'],
  [{keyword: '・ - \u200b'}, 'keyword: keyword_empty'],
  [{keyword: 'あ'.repeat(101)}, 'keyword: keyword_too_long'],
  [{keyword: 'a\0b'}, 'keyword: unprintable'],
  [{keyword: 'a\ud800'}, 'keyword: unprintable'],
  [{priceMin: 3000, priceMax: 1000}, 'priceMax: price_order'],
  [{priceMax: 10_000_000}, 'priceMax: price_out_of_range'],
  [{priceMin: -1}, 'priceMin: price_out_of_range'],
  [{auctionMaxPrice: NaN}, 'auctionMaxPrice: price_invalid'],
  [{marketplaces: []}, 'marketplaces: marketplace_required'],
  [{excludeWords: ['ＣＡＭＥＲＡ']}, 'excludeWords: exclude_defeats_keyword'],
  [{excludeWords: ['a|b']}, 'excludeWords: exclude_separator'],
  [{excludeWords: Array.from({length: 51}, (_, n) => `w${n}`)}, 'excludeWords: exclude_too_many'],
])('%j is refused', (fields, problem) => {
  expect(problemsOf(fields)).toEqual([problem]);
});

test('a keyword is measured in characters', () => {
  expect(problemsOf({keyword: '𠮷'.repeat(100)})).toEqual([]);
});

test('every problem is reported at once', () => {
  expect(problemsOf({keyword: '', priceMin: 2, priceMax: 1})).toEqual([
    'keyword: keyword_blank',
    'priceMax: price_order',
  ]);
});

test('typed lists split on commas and bars of any width', () => {
  expect(splitTypedList('ジャンク、部品取り ｜ box only，,x')).toEqual([
    'ジャンク',
    '部品取り',
    'box only',
    'x',
  ]);
});

test('criteria that differ only in spelling share a key', () => {
  const keyOf = fields => criteriaKey(parse(fields).data);
  expect(keyOf({keyword: 'ニコン F3'})).toBe(keyOf({keyword: 'ｆ３　にこん'}));
  expect(keyOf({})).not.toBe(keyOf({priceMax: 0}));
});

test('a search query reads as criteria, and blank is not 0', () => {
  const query = {keyword: 'lens', priceMin: '', priceMax: '500', conditions: 'good,new'};
  expect(endpoints.search.query.parse(query)).toEqual({
    keyword: 'lens',
    excludeWords: [],
    priceMin: null,
    priceMax: 500,
    conditions: ['new', 'good'],
    category: null,
    marketplaces: ['A', 'B', 'C', 'D'],
    sort: 'newest',
  });
});
