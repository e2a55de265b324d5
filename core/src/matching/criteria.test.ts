import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {compileCriteria, forAuctionEnding, judge, keywordKey, lacksFilteredValue} from './criteria';
import cases from './fixtures/cases.json';
import {fold} from './fold';

const matcherFor = criteria =>
  compileCriteria({
    keyword: 'camera',
    excludeWords: [],
    priceMin: null,
    priceMax: null,
    conditions: [],
    category: null,
    marketplaces: ['A'],
    ...criteria,
  });
const itemWith = fields => ({
  marketplace: 'A',
  title: 'camera',
  priceJpy: 1000,
  itemCondition: 'good',
  category: 'camera',
  ...fields,
});
const matches = (criteria, item) => judge(matcherFor(criteria), itemWith(item)) === 'match';

describe('keywords', () => {
  // The expected results in the fixture are model-labelled.
  test.each(cases)('$keyword in $title: $why', ({keyword, excludeWords, title, ...expected}) => {
    expect(matches({keyword, excludeWords}, {title})).toBe(expected.matches);
  });

  test.each([
    ['camera', 'ca\u200bme\u00adra', true],
    ['ca\ufeffmera', 'camera', true],
    ['バス', 'ハ゛ス', true],
    ['RX-78', 'RXー78', true],
    ['RX-78-2', 'RX782', false],
    ['1/144', 'HG 1-144', true],
    ['1/144', 'No.1144', false],
    ['1 2', 'size 12', false],
    ['R5', 'EOS R5①', true],
    ["levi's", 'LEVIS 501', true],
    ['levis', 'Levi’s 501', true],
    ['pro', 'MacBookPro', true],
    ['pro', 'MACBOOKPRO', false],
    ['macbook pro', 'MACBOOKPRO', true],
    ['macbook pro', 'macbookprotector', false],
    ['コーヒー', 'コーヒ豆', false],
    ['ドライバー', 'どらいば', true],
    ['𠮷野家', '𠮷野家 どんぶり', true],
    ['.*', 'anything', false],
  ])('%s in %s is %s', (keyword, title, expected) => {
    expect(matches({keyword}, {title})).toBe(expected);
  });

  test('an excluded word is told apart from a miss', () => {
    const matcher = matcherFor({excludeWords: ['junk']});
    expect(judge(matcher, itemWith({title: 'junk camera'}))).toBe('excluded');
    expect(judge(matcher, itemWith({title: 'junk lens'}))).toBe('miss');
  });

  test('spellings of one keyword share a key', () => {
    expect(keywordKey('ＰＳ５　本体')).toBe(keywordKey(' 本体 ps5'));
  });
});

describe('filters', () => {
  test.each([
    [{priceMin: 1000, priceMax: 1000}, {}, true],
    [{priceMin: 1001}, {}, false],
    [{priceMax: 999}, {}, false],
    [{priceMax: 0}, {}, false],
    [{}, {priceJpy: null}, true],
    [{priceMin: 0}, {priceJpy: null}, false],
    [{priceMax: 9_999_999}, {priceJpy: null}, false],
    [{conditions: ['new']}, {}, false],
    [{conditions: ['new']}, {itemCondition: null}, true],
    [{category: 'toys'}, {}, false],
    [{category: 'toys'}, {category: null}, true],
    [{marketplaces: ['B']}, {}, false],
  ])('%j against %j is %s', (criteria, item, expected) => {
    expect(matches(criteria, item)).toBe(expected);
  });

  test('only a value that is filtered on counts as lacking', () => {
    const item = itemWith({itemCondition: null});
    expect(lacksFilteredValue(matcherFor({conditions: ['new']}), item)).toBe(true);
    expect(lacksFilteredValue(matcherFor({category: 'camera'}), item)).toBe(false);
  });

  test("an auction's ceiling replaces both ends of the price range", () => {
    const matcher = matcherFor({priceMin: 2000, priceMax: 3000});
    const verdict = (ceiling, priceJpy) =>
      judge(forAuctionEnding(matcher, ceiling), itemWith({priceJpy}));
    expect([verdict(5000, 1), verdict(5000, 5000), verdict(5000, 5001)]).toEqual([
      'match',
      'match',
      'miss',
    ]);
    expect(verdict(null, 4800)).toBe('miss');
  });
});

describe('properties', () => {
  const word = fc.string({unit: fc.constantFrom(...'abcXYZ019カメラポケ本体'), minLength: 1});
  const words = fc.array(word, {minLength: 1, maxLength: 4});
  const toFullWidth = text =>
    text.replace(/[!-~]/g, c => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  const toHiragana = text =>
    text.replace(/[ァ-ヶ]/g, c => String.fromCharCode(c.charCodeAt(0) - 0x60));

  test('a keyword finds its own words, in any order and spelling', () => {
    const respell = fc.constantFrom(
      toFullWidth,
      toHiragana,
      text => text.toUpperCase(),
      text => text.normalize('NFD'),
    );
    fc.assert(
      fc.property(words, words, respell, (terms, noise, spell) => {
        const title = spell([...noise, ...terms.toReversed()].join(' '));
        expect(matches({keyword: terms.join(' ')}, {title})).toBe(true);
      }),
    );
  });

  test('any text folds to one gap around every character', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), raw => {
        const {text, gaps} = fold(raw);
        expect(gaps).toHaveLength(text.length + 1);
      }),
      {numRuns: 1000},
    );
  });
});
