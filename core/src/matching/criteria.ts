import type {Category, ItemCondition, MarketplaceId} from '../catalog';
import type {Item} from '../item';
import {fold, type FoldedText} from './fold';
import {compileTerm, containsTerm, type Term} from './term';

/** What a condition, a search or a price analysis asks of an item. */
export interface Criteria {
  keyword: string;
  excludeWords: readonly string[];
  priceMin: number | null;
  priceMax: number | null;
  /** Wear grades. Empty means any. */
  conditions: readonly ItemCondition[];
  category: Category | null;
  marketplaces: readonly MarketplaceId[];
}

export interface Matcher extends Omit<Criteria, 'keyword' | 'excludeWords'> {
  terms: readonly Term[];
  excluded: readonly Term[];
}

export type Matchable = Pick<
  Item,
  'marketplace' | 'title' | 'priceJpy' | 'itemCondition' | 'category'
>;

/** `excluded` is an item that would match but for an excluded word. */
export type Verdict = 'match' | 'excluded' | 'miss';

export const splitKeyword = (keyword: string): string[] =>
  // U+FEFF counts as white space in JavaScript, but is an invisible character to a reader.
  keyword.split(/[^\S\ufeff]+/).filter(word => word !== '');

/** One spelling for keywords that differ only in width, case, spacing or order. */
export const keywordKey = (keyword: string): string =>
  [...new Set(splitKeyword(keyword.normalize('NFKC').toLowerCase()))].sort().join(' ');

export const compileTerms = (phrases: readonly string[], compile = compileTerm): Term[] =>
  phrases.map(phrase => compile(phrase)).filter(term => term !== null);

export function compileCriteria(criteria: Criteria): Matcher {
  return {
    terms: compileTerms(splitKeyword(criteria.keyword)),
    excluded: compileTerms(criteria.excludeWords),
    priceMin: criteria.priceMin,
    priceMax: criteria.priceMax,
    conditions: criteria.conditions,
    category: criteria.category,
    marketplaces: criteria.marketplaces,
  };
}

/**
 * The one matching rule, behind alerts, search, the editor's preview and price analysis.
 * Pass the folded `title` when one item meets many matchers.
 */
export function judge(
  matcher: Matcher,
  item: Matchable,
  title: FoldedText = fold(item.title),
): Verdict {
  const {terms, excluded} = matcher;
  if (terms.length === 0 || !passesFilters(matcher, item)) {
    return 'miss';
  }
  for (const term of terms) {
    if (!containsTerm(title, term, terms)) {
      return 'miss';
    }
  }
  for (const phrase of excluded) {
    if (containsTerm(title, phrase)) {
      return 'excluded';
    }
  }
  return 'match';
}

function passesFilters(matcher: Matcher, item: Matchable): boolean {
  const {priceMin, priceMax, conditions, category} = matcher;
  const {priceJpy, itemCondition} = item;
  return (
    (priceMin === null || (priceJpy !== null && priceJpy >= priceMin)) &&
    (priceMax === null || (priceJpy !== null && priceJpy <= priceMax)) &&
    (category === null || item.category === null || item.category === category) &&
    (conditions.length === 0 || itemCondition === null || conditions.includes(itemCondition)) &&
    matcher.marketplaces.includes(item.marketplace)
  );
}

/** Whether the item passes a filter only because it does not state the value. */
export const lacksFilteredValue = (matcher: Matcher, item: Matchable): boolean =>
  (matcher.conditions.length > 0 && item.itemCondition === null) ||
  (matcher.category !== null && item.category === null);

/** For an ending alert the auction's own ceiling, where set, replaces the price range. */
export const forAuctionEnding = (matcher: Matcher, auctionMaxPrice: number | null): Matcher =>
  auctionMaxPrice === null ? matcher : {...matcher, priceMin: null, priceMax: auctionMaxPrice};
