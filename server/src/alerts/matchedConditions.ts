import {percentBelowGoingPrice, type Item} from '@hayamimi/core';
import {sql, type SqlBool} from 'kysely';

export const MATCH_OF_ALERT = sql<SqlBool>`(matches.item_id, matches.kind, matches.account_id)
  = (alerts.item_id, alerts.kind, alerts.account_id)`;

export interface MatchedCondition {
  id: string;
  keyword: string;
  active: boolean;
  /** From stored statistics alone, so that it never holds up an alert. */
  goingPrice: number | null;
}

/** For a row of `alerts`: the conditions behind it. Null when all of them have been deleted. */
export const matchedConditions = (now: number) => sql<MatchedCondition[] | null>`(
  select json_agg(json_build_object(
    'id', conditions.id, 'keyword', keyword, 'active', active,
    'goingPrice', (
      select going_price from price_stats
      where scope = price_scope and expires_at > ${new Date(now)}
    )
  ) order by conditions.position)
  from matches
  join conditions on (conditions.id, conditions.account_id) = (condition_id, matches.account_id)
  where ${MATCH_OF_ALERT}
)`;

/** Where the conditions' going prices differ, the lowest makes the most modest claim. */
export function percentBelowGoing(
  item: Pick<Item, 'format' | 'priceJpy'>,
  conditions: readonly MatchedCondition[],
): number | null {
  const prices = conditions.flatMap(({goingPrice}) => goingPrice ?? []);
  return percentBelowGoingPrice(item, prices.length > 0 ? Math.min(...prices) : null);
}
