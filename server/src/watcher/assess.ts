import {
  AUCTION_ENDING_WINDOW_MS,
  fold,
  forAuctionEnding,
  FREE_ALERT_DELAY_MS,
  HOUR,
  isEndingSoon,
  judge,
  lacksFilteredValue,
  MINUTE,
  type Matcher,
  type MatchKind,
} from '@hayamimi/core';
import type {Tables} from '../db/schema';
import {isOnSale, type ItemRow} from '../items/items';
import type {ConditionIndex} from './conditionIndex';
import {criteriaForNewListing} from './newness';
import type {WatchedCondition} from './watchedCondition';

const ENDING_RECHECK_MS = 2 * MINUTE;
// An auction that still shows as running this long after its end is stuck, not extended.
const OVERTIME_LIMIT_MS = HOUR;
export const RECHECK_BEFORE_FREE_ALERT_MS = 2 * MINUTE;

export interface Finding {
  itemId: string;
  conditionId: string;
  kind: MatchKind;
  listedAt: number;
}

interface NextCheck {
  dueAt: number;
  purpose: Tables['itemChecks']['purpose'];
}

interface Circumstances {
  now: number;
  resolutionMs: number;
  /** The item's own page was read just now. Only then may an ending alert go out. */
  isConfirmed: boolean;
}

/** Decides whom an item alerts, and when its page should next be read. */
export function assess(
  index: ConditionIndex<WatchedCondition>,
  item: ItemRow,
  circumstances: Circumstances,
): {findings: Finding[]; nextCheck: NextCheck | null} {
  const {now, isConfirmed} = circumstances;
  const findings: Finding[] = [];
  if (item.status !== 'on_sale') {
    return {findings, nextCheck: null};
  }
  const title = fold(item.title);
  const meets = (matcher: Matcher) => judge(matcher, item, title) === 'match';
  const isPageUnread = item.pageReadAt === null;
  const listedAt = (item.listedAt ?? (item.seenArriving ? item.seenAt : null))?.getTime();
  const isEnding = isConfirmed && item.endsAt !== null && isEndingSoon(Number(item.endsAt), now);
  const found = (kind: MatchKind, {id}: WatchedCondition) =>
    findings.push({itemId: item.id, conditionId: id, kind, listedAt: listedAt ?? now});

  let needsPage = false;
  let isTracked = false;
  let hasFreeAlert = false;

  function considerAsNew(condition: WatchedCondition) {
    if (isPageUnread && item.listedAt === null) {
      needsPage = true;
      return;
    }
    const criteria = listedAt ? criteriaForNewListing(condition, listedAt, circumstances) : null;
    if (!criteria?.every(meets)) {
      return;
    }
    if (isPageUnread && criteria.some(matcher => lacksFilteredValue(matcher, item))) {
      needsPage = true;
    } else {
      found('new_listing', condition);
      hasFreeAlert ||= condition.tier === 'free';
    }
  }

  index.forEachCandidate(title, condition => {
    if (meets(condition) && isOnSale(item, now)) {
      considerAsNew(condition);
    }
    if (item.format === 'auction' && condition.auctionEndAlert) {
      const endingMatcher = forAuctionEnding(condition, condition.auctionMaxPrice);
      // Bids can still raise the price to `priceMin`, so tracking ignores that bound.
      isTracked ||= meets({...endingMatcher, priceMin: null});
      if (isEnding && meets(endingMatcher)) {
        found('auction_ending', condition);
      }
    }
  });

  if (needsPage) {
    // A row of a keyword's first read is probably old, so it waits behind those that just arrived.
    return {
      findings,
      nextCheck: {dueAt: now, purpose: listedAt || isTracked ? 'alert' : 'backfill'},
    };
  }
  if (isTracked) {
    return {findings, nextCheck: nextAuctionCheck(item, circumstances)};
  }
  // Where the budget allows, a free account is not told of what has sold during its hour.
  const dueAt = (listedAt ?? 0) + FREE_ALERT_DELAY_MS - RECHECK_BEFORE_FREE_ALERT_MS;
  return {findings, nextCheck: hasFreeAlert && dueAt > now ? {dueAt, purpose: 'spare'} : null};
}

function nextAuctionCheck(item: ItemRow, {now, isConfirmed}: Circumstances): NextCheck | null {
  // Some auctions get their end time with the first bid.
  if (item.endsAt === null) {
    return {dueAt: item.pageReadAt ? now + AUCTION_ENDING_WINDOW_MS / 2 : now, purpose: 'backfill'};
  }
  const endsAt = item.endsAt.getTime();
  const endingFrom = endsAt - AUCTION_ENDING_WINDOW_MS;
  if (now < endingFrom || !isConfirmed) {
    return {dueAt: Math.max(now, endingFrom), purpose: 'alert'};
  }
  if (now > endsAt + OVERTIME_LIMIT_MS) {
    return null;
  }
  // Follow it to its end, for extensions and the final price.
  const dueAt = now + ENDING_RECHECK_MS;
  return {dueAt: endsAt > now ? Math.min(endsAt, dueAt) : dueAt, purpose: 'backfill'};
}
