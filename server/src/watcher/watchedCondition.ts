import {
  compileCriteria,
  compileTerm,
  compileTerms,
  splitKeyword,
  type Criteria,
  type Matcher,
  type Tier,
} from '@hayamimi/core';
import {memoize} from 'es-toolkit';
import type {ConditionRow} from '../conditions/queries';

/** An active condition, as a worker holds it in memory. */
export interface WatchedCondition extends Matcher {
  id: string;
  keyword: string;
  tier: Tier;
  auctionEndAlert: boolean;
  auctionMaxPrice: number | null;
  newSince: number;
  /** What it asked for before each recent edit. */
  earlier: readonly (Matcher & {until: number})[];
}

export type WatchedRow = Criteria & {tier: Tier; newSince: number} & Pick<
    ConditionRow,
    'id' | 'auctionEndAlert' | 'auctionMaxPrice' | 'earlierCriteria'
  >;

const NO_EDITS: WatchedCondition['earlier'] = [];

/** Conditions from one compiler share their terms and lists, which halves their memory. */
export function createConditionCompiler(): (row: WatchedRow) => WatchedCondition {
  const byContent = {getCacheKey: (list: readonly string[]) => list.join('\n')};
  const termOf = memoize(compileTerm);
  // A copy has no spare capacity.
  const termsOf = (phrases: readonly string[]) => compileTerms(phrases, termOf).slice();
  const excludedOf = memoize(termsOf, byContent);
  const shared = memoize(<Value extends string>(list: readonly Value[]) => list, byContent);

  return row => ({
    id: row.id,
    keyword: row.keyword,
    terms: termsOf(splitKeyword(row.keyword)),
    excluded: excludedOf(row.excludeWords),
    priceMin: row.priceMin,
    priceMax: row.priceMax,
    conditions: shared(row.conditions),
    category: row.category,
    marketplaces: shared(row.marketplaces),
    tier: row.tier === 'pro' ? 'pro' : 'free',
    auctionEndAlert: row.auctionEndAlert,
    auctionMaxPrice: row.auctionMaxPrice,
    newSince: row.newSince,
    earlier:
      row.earlierCriteria.length === 0
        ? NO_EDITS
        : row.earlierCriteria.map(edit => ({...compileCriteria(edit), until: edit.until})),
  });
}
