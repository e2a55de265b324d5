import {isQuietTime, truncate, type PushPayload} from '@hayamimi/core';
import {minBy} from 'es-toolkit';
import {toIso} from '../runtime/clock';
import type {ClaimedAlert} from './claimAlerts';
import {percentBelowGoing} from './matchedConditions';

// With these, the longest possible payload stays under the 4,096 bytes that a push may have.
const MAX_TITLE_LENGTH = 150;
const MAX_KEYWORDS = 8;
const MAX_KEYWORD_LENGTH = 30;

const keywordsOf = (alerts: readonly ClaimedAlert[]) =>
  [...new Set(alerts.flatMap(({conditions}) => conditions?.map(each => each.keyword) ?? []))]
    .slice(0, MAX_KEYWORDS)
    .map(keyword => truncate(keyword, MAX_KEYWORD_LENGTH));

/** The push for one alert, or for several of one account that share a summary. */
export function payloadFor(
  alerts: readonly ClaimedAlert[],
  marketplaceName: string,
  now: number,
): PushPayload {
  const alert = alerts[0]!;
  const common = {
    accountId: alert.accountId,
    quiet: isQuietTime(alert.notifications, new Date(now)),
    keywords: keywordsOf(alerts),
  };
  if (alert.summaryId) {
    const lowestPriceJpy = minBy(alerts, each => each.priceJpy ?? Infinity)?.priceJpy ?? null;
    return {...common, id: alert.summaryId, kind: 'summary', count: alerts.length, lowestPriceJpy};
  }
  return {
    id: alert.id,
    kind: alert.kind,
    itemId: alert.itemId,
    title: truncate(alert.title, MAX_TITLE_LENGTH),
    priceJpy: alert.priceJpy,
    marketplaceName,
    imageUrl: alert.imageUrl,
    endsAt: toIso(alert.endsAt),
    percentBelowGoing:
      alert.tier === 'pro' ? percentBelowGoing(alert, alert.conditions ?? []) : null,
    ...common,
  };
}
