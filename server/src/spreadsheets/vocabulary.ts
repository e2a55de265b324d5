import {
  CATEGORIES,
  CSV_COLUMNS,
  DRAFT_FIELDS,
  ITEM_CONDITIONS,
  MARKETPLACE_IDS,
  WORDING,
  type DraftField,
  type MarketplaceStatus,
} from '@hayamimi/core';

/** The words that people type for a fixed set of values. */
export interface Vocabulary<Value> {
  find(typed: string): Value | undefined;
  /** The values as an export writes them. */
  valid: string[];
}

/** Drops width, case, spacing and invisible characters: `Like new` and `like_new` are one word. */
export const simplify = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-・\p{Default_Ignorable_Code_Point}]/gu, '');

function createVocabulary<Value>(
  values: readonly Value[],
  otherNames: (value: Value) => string[],
): Vocabulary<Value> {
  const entry = (name: string, value: Value) => [simplify(name), value] as const;
  const byName = new Map([
    ...values.flatMap(value => otherNames(value).map(name => entry(name, value))),
    ...values.map(value => entry(String(value), value)),
  ]);
  // Most cells are as an export wrote them, and need no normalisation.
  const byExportedName = new Map(values.map(value => [String(value), value]));
  return {
    find: typed => byExportedName.get(typed) ?? byName.get(simplify(typed)),
    valid: [...byExportedName.keys()],
  };
}

const HEADINGS: Record<DraftField, string[]> = {
  keyword: ['キーワード', '検索ワード', '検索キーワード'],
  excludeWords: ['excluded words', '除外', '除外ワード', '除外キーワード'],
  priceMin: ['min price', 'minimum', 'minimum price', '下限', '下限価格', '最低価格'],
  priceMax: ['max price', 'maximum', 'maximum price', '上限', '上限価格', '最高価格'],
  conditions: ['item condition', 'item conditions', '状態', '商品の状態'],
  category: ['カテゴリ', 'カテゴリー'],
  marketplaces: ['marketplace', 'マーケット'],
  active: ['有効'],
  auctionEndAlert: ['終了前通知'],
  auctionMaxPrice: ['入札上限'],
};

const YES = ['yes', 'y', 't', '1', 'on', 'active', 'はい', '有効', 'オン', '○', '〇', '◯', '✓'];
const NO = [
  'no',
  'n',
  'f',
  '0',
  'off',
  'inactive',
  'paused',
  'いいえ',
  '無効',
  '停止',
  'オフ',
  '×',
];
const ANY = ['any', 'all', 'allmarketplaces', 'すべて', '全て', 'すべてのマーケット', '指定なし'];
const NONE = ['none', 'nolimit', 'notset', 'なし', '上限なし', '下限なし'];
const languages = Object.values(WORDING);

// Placeholders that people type, or the console shows, in a cell that sets no filter.
export const isDash = (cell: string) => /^[\p{Dash}ー]$/u.test(cell);
export const meansAny = (cell: string) => ANY.includes(simplify(cell));
export const meansNoFilter = (cell: string) =>
  isDash(cell) || meansAny(cell) || NONE.includes(simplify(cell));

export const headings = createVocabulary(DRAFT_FIELDS, field => [
  CSV_COLUMNS[field],
  ...HEADINGS[field],
]);
export const switches = createVocabulary([true, false], isOn => (isOn ? YES : NO));
export const categories = createVocabulary(CATEGORIES, id =>
  languages.map(words => words.categories[id]),
);
export const itemConditions = createVocabulary(ITEM_CONDITIONS, id =>
  languages.map(words => words.itemConditions[id]),
);

export type NamedMarketplace = Pick<MarketplaceStatus, 'id' | 'name'>;

export const marketplacesNamed = (named: readonly NamedMarketplace[]) =>
  createVocabulary(MARKETPLACE_IDS, slot =>
    named.filter(({id}) => id === slot).map(({name}) => name),
  );
