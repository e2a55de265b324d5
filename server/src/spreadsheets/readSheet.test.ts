import {readdirSync, readFileSync} from 'node:fs';
import {ApiError, MAX_IMPORT_ROWS} from '@hayamimi/core';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {readSheet} from './readSheet';

const fixtures = new URL('fixtures/', import.meta.url);
const fixture = name => readFileSync(new URL(name, fixtures));
const read = (content, language = 'en') =>
  readSheet(Buffer.from(content), language, [{id: 'B', name: 'Second Street Stall'}]);
const draftsOf = content => read(content).rows.map(row => row.draft);
const error = (line, cause) => ({line, message: expect.stringMatching(cause)});

const blank = {
  excludeWords: [],
  priceMin: null,
  priceMax: null,
  conditions: [],
  category: null,
  marketplaces: ['A', 'B', 'C', 'D'],
  auctionEndAlert: false,
  auctionMaxPrice: null,
  active: true,
};
const THREE = [
  {
    ...blank,
    keyword: 'ニコン F3',
    excludeWords: ['ジャンク', '部品取り'],
    priceMin: 5000,
    priceMax: 40000,
    conditions: ['good', 'fair'],
    marketplaces: ['A', 'D'],
  },
  {...blank, keyword: 'ポケモンカード 旧裏', priceMax: 12800},
  {
    ...blank,
    keyword: 'Leica M6, black',
    priceMin: 100000,
    conditions: ['like_new'],
    marketplaces: ['D'],
    active: false,
  },
];

describe('the same three conditions', () => {
  const names = readdirSync(fixtures).filter(name => !/^\.|^with-errors/.test(name));
  const clean = fixture('clean.csv').toString();
  const [header] = clean.split('\n');

  test.each([
    ...names.map(name => [name, fixture(name)]),
    ['old Mac line ends', clean.replaceAll('\n', '\r')],
    ['mixed line ends', clean.replace('\n', '\r\n')],
    ['a separator hint', `sep=;\n${fixture('semicolons.csv')}`],
    ['no header', clean.slice(header.length + 1)],
    ['a repeated header', clean.replace('"Leica', `${header}\n"Leica`)],
    ['an empty first column', clean.replace(/^(?=.)/gm, ',')],
    ['trailing separators', clean.replaceAll('\n', ',,\n')],
    ['many formatted empty rows', clean + ',,,,,,,\n'.repeat(70_000)],
    [
      'Japanese headings',
      clean.replace(
        header,
        'キーワード,除外ワード,下限価格,上限価格（円）,状態,カテゴリー,マーケット,有効',
      ),
    ],
    ['Japanese values', clean.replace('like_new', '未使用に近い').replace('false', 'いいえ')],
    ['a list on several lines', clean.replace('ジャンク|部品取り', '"ジャンク\n部品取り"')],
    ['a space before a quoted cell', clean.replace(',12800', ', "12,800"')],
    ['choices joined by slashes', clean.replace('good|fair', 'good / fair').replace('A|D', 'A/D')],
    ['marketplaces joined by spaces', clean.replace('A|D', 'A D')],
    ['marketplace letters with no separator', clean.replace('A|D', 'AD')],
    ['placeholders for blanks', clean.replace(',,,12800,,,A|B|C|D', ',-,なし,12800,Any,–,all')],
    ['exact scientific notation', clean.replace('12800', '1.2800E+04')],
  ])('are read from %s', (_name, content) => {
    expect(read(content).errors).toEqual([]);
    expect(draftsOf(content)).toEqual(THREE);
  });
});

test('bad rows are reported by line with every cause, and good rows are kept', () => {
  const {rows, errors} = read(fixture('with-errors.csv'));
  expect(rows.map(row => row.draft.keyword)).toEqual(['camera', 'film']);
  expect(errors).toEqual([
    error(3, /keyword.*blank/),
    error(4, /minimum.*above the maximum/),
    error(5, /item condition “mint”.*new, like_new, good, fair, poor, junk/),
    error(6, /category “camra”.*camera/),
    error(7, /max “10000000”.*9,999,999.*marketplace “E”.*A, B, C, D/),
  ]);
});

test('causes are given in Japanese too', () => {
  const {errors} = read(fixture('with-errors.csv'), 'ja');
  expect(errors[0].message).toBe('キーワードを入力してください。');
  expect(errors[2].message).toContain('商品の状態「mint」は使えません');
});

test('lines are numbered as in the file, through titles, empty lines and multi-line cells', () => {
  const sheet = read('My list\n\nkeyword,exclude\nlens,"a\r\nb"\n\n,x\n');
  expect(sheet).toMatchObject({rows: [{line: 4}], errors: [{line: 7}], ignoredLines: [1]});
});

test('unknown columns are ignored and named', () => {
  expect(read('memo,keyword,max,maxx\nhello,lens,5,6')).toMatchObject({
    errors: [],
    fields: ['keyword', 'priceMax'],
    ignoredColumns: ['memo', 'maxx'],
  });
});

test('a price beside a number in an ignored column is read', () => {
  expect(draftsOf('keyword,max,stock\nlens,500,120')).toMatchObject([{priceMax: 500}]);
});

test('a quoted price with a comma is read in the last column', () => {
  expect(draftsOf('keyword,max\nlens,"4,500"')).toMatchObject([{priceMax: 4500}]);
});

test('a lone column of prices is not imported as keywords', () => {
  expect(read('max\n4500\n12800')).toMatchObject({
    rows: [],
    errors: [1, 2, 3].map(line => error(line, /column of prices/)),
  });
});

test('a plain list is one keyword a line', () => {
  expect(draftsOf('lens\n12" single').map(draft => draft.keyword)).toEqual(['lens', '12" single']);
});

test('a marketplace can be given by name', () => {
  expect(draftsOf('keyword,markets\nlens,second street stall|a')[0].marketplaces).toEqual([
    'A',
    'B',
  ]);
});

test.each([
  ['keyword,maxx\nlens,5', 1, /“maxx” looks like a misspelling of “max”/],
  ['keyword,mxa\nlens,5', 1, /“mxa” looks like a misspelling of “max”/],
  ['keywords,max\nlens,5', 1, /“keywords” looks like a misspelling of “keyword”/],
  ['name,min,max\nlens,1,5', 1, /no “keyword” column/],
  ['keyword,max,Max price\nlens,1,5', 1, /Two columns both mean “max”/],
  ['keyword,max\nlens,12,800', 2, /more cells than there are columns/],
  ['keyword,max,memo\nlens,12,800', 2, /“12,800” is one price or two cells/],
  ['keyword,max,memo\nlens,120,000', 2, /“120,000” is one price or two cells/],
  ['keyword,min,max,active\nlens,12,800,,', 2, /“12,800” is one price or two cells/],
  ['keyword,exclude\nlens,#NAME?', 2, /“#NAME\?” is a spreadsheet error/],
  ['keyword,max\n#N/A,500', 2, /“#N\/A” is a spreadsheet error/],
  ['keyword,markets\nlens,none', 2, /marketplace “none”/],
  ['keyword,active\nlens,-', 2, /active value “-”/],
  ['keyword,max\nlens,12.800', 2, /max “12.800”.*whole yen/],
  ['keyword,max\n"lens,5\nfilm,6', 2, /not closed.*up to line 3/],
  ['keyword,"max\nlens,5', 1, /not closed.*up to line 2/],
  ['keyword,active\nlens,maybe', 2, /“maybe”.*true, false/],
  ['keyword,max\n4.90237E+12,5', 2, /rounded/],
  ['keyword,max\nlens,1.28E+04', 2, /max “1.28E\+04”.*whole yen/],
  ['Leica M6, black', 1, /one keyword or two cells/],
  ['lens\t1000\t5000', 1, /“1000” looks like a price/],
])('%j is refused, not guessed at', (content, line, cause) => {
  expect(read(content)).toMatchObject({rows: [], errors: [error(line, cause)]});
});

test.each(['504b030414000600', 'd0cf11e0a1b11ae1'])(
  'a workbook (%s) must be saved as CSV',
  start => {
    expect(() => read(Buffer.from(start, 'hex'))).toThrow(/Save it as CSV/);
  },
);

test.each([
  ['My list\nlens\t\t\t5', 1, /title/],
  ['My list\t\t\t\n\nlens\t\t\t5', 1, /title/],
  ['keyword,max\nlens,5\n合計,5', 3, /totals/],
])('in %j, what surrounds the table is not taken for a condition', (content, line, cause) => {
  expect(read(content)).toMatchObject({
    rows: [{draft: {keyword: 'lens'}}],
    errors: [error(line, cause)],
  });
});

test('the row limit is exact', () => {
  const full = `keyword\n${'lens\n'.repeat(MAX_IMPORT_ROWS)}`;
  expect(read(full).rows).toHaveLength(MAX_IMPORT_ROWS);
  expect(() => read(`${full}film`)).toThrow(/10,000 rows/);
});

test('odd bytes give a report or a refusal, and never a crash', () => {
  const piece = fc.oneof(
    fc.constantFrom('keyword', 'max', ',', '\t', ';', '"', '\n', '\r', '|', "'=", '\0', '円'),
    fc.uint8Array({maxLength: 6}),
  );
  fc.assert(
    fc.property(fc.array(piece, {maxLength: 40, size: 'max'}), pieces => {
      let outcome;
      try {
        outcome = read(Buffer.concat(pieces.map(part => Buffer.from(part))));
      } catch (refusal) {
        outcome = refusal;
      }
      expect(outcome).toSatisfy(value => value instanceof ApiError || Array.isArray(value.rows));
    }),
    {numRuns: 2000},
  );
});
