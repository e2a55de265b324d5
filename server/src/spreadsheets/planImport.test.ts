import {randomUUID} from 'node:crypto';
import {
  CATEGORIES,
  conditionDraftSchema,
  draftOf,
  ITEM_CONDITIONS,
  MARKETPLACE_IDS,
  MAX_CONDITIONS,
  MAX_PRICE,
} from '@hayamimi/core';
import fc from 'fast-check';
import Papa from 'papaparse';
import {describe, expect, test} from 'vitest';
import {exportCsv} from './exportCsv';
import {planImport} from './planImport';
import {readSheet} from './readSheet';

const condition = (keyword, rest = {}) => ({
  ...conditionDraftSchema.parse({keyword, marketplaces: MARKETPLACE_IDS, ...rest}),
  id: randomUUID(),
  version: 1,
});

/** Plans an import and carries it out on a plain list. */
function runImport(csv, stored = [], options = {}) {
  const {report, save} = planImport(readSheet(Buffer.from(csv), 'en', []), stored, {
    activeLimit: 300,
    language: 'en',
    addsInstead: () => false,
    ...options,
  });
  const list = new Map(stored.map(entry => [entry.id, entry]));
  save.forEach(({id, version, draft}) => list.set(id, {...draft, id, version: version + 1}));
  return {...report, list: [...list.values()], actions: report.rows.map(row => row.action)};
}

describe('an import', () => {
  test('updates the one condition with the keyword, keeps absent columns, and deletes nothing', () => {
    const stored = [condition('lens', {priceMax: 100, category: 'camera'}), condition('film')];
    const {list, rows} = runImport('keyword,max\nlens,200', stored);
    expect(list).toEqual([{...stored[0], priceMax: 200, version: 2}, stored[1]]);
    expect(rows).toMatchObject([{action: 'update', before: {priceMax: 100}}]);
  });

  test('clears a value whose cell is blank', () => {
    const {list} = runImport('keyword,max\nlens,', [condition('lens', {priceMax: 100})]);
    expect(list).toMatchObject([{priceMax: null}]);
  });

  test('takes another spelling of the keyword for the same condition', () => {
    expect(runImport('keyword,max\nＮＩＫＯＮ f3,5', [condition('Nikon F3')]).actions).toEqual([
      'update',
    ]);
  });

  const twoLenses = [condition('lens', {priceMax: 1}), condition('lens', {priceMax: 2})];

  test('skips identical rows first, so that the one left can update', () => {
    const result = runImport('keyword,max\nlens,9\nlens,1\nlens,1', twoLenses);
    expect(result).toMatchObject({imported: 1, skipped: 2, list: [{priceMax: 1}, {priceMax: 9}]});
  });

  test('adds and flags a row that could mean several conditions', () => {
    expect(runImport('keyword,max\nlens,9\nfilm,9', twoLenses).rows).toMatchObject([
      {action: 'add', keywordExists: true},
      {action: 'add', keywordExists: false},
    ]);
  });

  test('adds a row instead of updating when asked, but still skips an identical one', () => {
    const stored = [condition('lens'), condition('film')];
    const result = runImport('keyword,max\nlens,9\nfilm,', stored, {addsInstead: () => true});
    expect(result.actions).toEqual(['add', 'skip']);
    expect(result.list.slice(0, 2)).toEqual(stored);
  });

  test('refuses a row that contradicts the values it would keep', () => {
    const result = runImport('keyword,max\nlens,5', [condition('lens', {priceMin: 10})]);
    expect(result).toMatchObject({imported: 0, errors: [{line: 2}]});
    expect(result.errors[0].message).toMatch(/would update.*minimum/);
  });

  test.each([
    ['keyword', 'Herm?s バッグ,', 'Hermès バッグ'],
    ['excluded word', 'lens,??訳あり', '🔥訳あり'],
  ])('refuses a row whose %s lost characters in Shift_JIS', (_field, row, original) => {
    const stored = [condition('Hermès バッグ'), condition('lens', {excludeWords: ['🔥訳あり']})];
    expect(runImport(`keyword,exclude\n${row}`, stored)).toMatchObject({
      list: stored,
      errors: [{line: 2, message: expect.stringContaining(original)}],
    });
  });

  test('accepts a question mark that replaces no stored character', () => {
    const stored = [condition('ご注文はねこですか！')];
    expect(runImport('ご注文はいぬですか?', stored).actions).toEqual(['add']);
  });

  test('activates in file order up to the limit, counting places that later rows free', () => {
    const stored = [condition('old'), condition('kept')];
    const csv = 'keyword,active\nfirst,\nsecond,true\nthird,true\nold,false';
    const {list, rows} = runImport(csv, stored, {activeLimit: 3});
    expect(list.filter(entry => entry.active).map(entry => entry.keyword)).toEqual([
      'kept',
      'first',
      'second',
    ]);
    expect(rows.filter(row => row.leftInactive)).toMatchObject([{line: 4, action: 'add'}]);
  });

  test('is refused when the account would overflow', () => {
    const one = condition('lens', {active: false});
    const full = Array.from({length: MAX_CONDITIONS}, () => ({...one}));
    expect(() => runImport('film', full)).toThrow(/20,000 conditions/);
  });
});

describe('an export', () => {
  test('has eight columns after a byte order mark, and the auction columns only when used', () => {
    const header = '\ufeffkeyword,exclude,min,max,conditions,category,markets,active';
    expect(exportCsv([condition('lens', {priceMin: 0})])).toBe(
      `${header}\r\nlens,,0,,,,A|B|C|D,true\r\n`,
    );
    expect(exportCsv([condition('lens', {auctionMaxPrice: 0})])).toBe(
      `${header},auction_alert,auction_max\r\nlens,,,,,,A|B|C|D,true,false,0\r\n`,
    );
  });

  test.each(['=1+1', '+a', '-a', '@a', '＝a', '＠a', '0123', '4902370548495', '1/6', '#N/A'])(
    'keeps %s as text, and it reads back unchanged',
    keyword => {
      const csv = exportCsv([condition(keyword)]);
      expect(Papa.parse(csv, {delimiter: ','}).data[1][0]).toBe(`'${keyword}`);
      expect(runImport(csv).list).toMatchObject([{keyword}]);
    },
  );
});

describe('for any valid list', () => {
  const awkward = fc.constantFrom(
    ...`'"=+-@＝,;| \t\n　\\/0E.`,
    'lens',
    'keyword',
    'max',
    'ニコン',
    '1',
  );
  const text = fc.oneof(
    fc.constantFrom('lens', 'LENS', '4.9E+12'),
    fc.string({unit: awkward, minLength: 1}),
    fc.string({unit: 'grapheme', minLength: 1}),
  );
  const price = fc.option(fc.nat(MAX_PRICE), {freq: 2});
  const lists = fc.array(
    fc
      .record({
        keyword: text,
        excludeWords: fc.array(text, {maxLength: 2}),
        priceMin: price,
        priceMax: price,
        conditions: fc.subarray([...ITEM_CONDITIONS]),
        category: fc.option(fc.constantFrom(...CATEGORIES)),
        marketplaces: fc.subarray([...MARKETPLACE_IDS], {minLength: 1}),
        auctionEndAlert: fc.boolean(),
        auctionMaxPrice: price,
        active: fc.boolean(),
      })
      .map(input => conditionDraftSchema.safeParse(input).data)
      .filter(Boolean),
  );

  test('export then import reproduces it', () => {
    fc.assert(
      fc.property(lists, drafts => {
        expect(runImport(exportCsv(drafts)).list.map(draftOf)).toEqual(drafts);
      }),
      {numRuns: 500},
    );
  });

  test('a second import changes nothing, whatever was stored and wherever the limit falls', () => {
    fc.assert(
      fc.property(lists, lists, fc.nat(8), (drafts, earlier, activeLimit) => {
        const stored = earlier.map(draft => condition(draft.keyword, draft));
        const {list} = runImport(exportCsv(drafts), stored, {activeLimit});
        const again = runImport(exportCsv(drafts), list, {activeLimit});
        expect(again).toMatchObject({imported: 0, skipped: drafts.length, errors: [], list});
      }),
      {numRuns: 300},
    );
  });
});
