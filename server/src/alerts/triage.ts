import {DAY, SECOND} from '@hayamimi/core';
import {isOnSale} from '../items/items';
import type {ClaimedAlert} from './claimAlerts';

const PRICE_TRUSTED_FOR_MS = 15 * SECOND;
// By then the feed has long shown it, and a push would only mislead.
const PUSH_WORTHWHILE_FOR_MS = DAY;

/**
 * - `feedOnly`: it gets its row and no push.
 * - `reprice`: it waits for the auction's page to be read again.
 * - `yield`: it waits to see whether the same auction's ending push goes out.
 */
export type Fate = 'push' | 'feedOnly' | 'reprice' | 'yield';

/** `together` are the account's alerts that fell due with this one. */
export function fateOf(alert: ClaimedAlert, together: readonly ClaimedAlert[], now: number): Fate {
  const isWanted =
    alert.notifications.enabled &&
    alert.conditions?.some(({active}) => active) &&
    now - alert.scheduledFor.getTime() < PUSH_WORTHWHILE_FOR_MS;
  if (!isWanted || !isOnSale(alert, now)) {
    return 'feedOnly';
  }
  if (alert.kind === 'auction_ending') {
    return now - alert.pricedAt.getTime() <= PRICE_TRUSTED_FOR_MS ? 'push' : 'reprice';
  }
  if (alert.hadEndingPush) {
    return 'feedOnly';
  }
  const isEnding = (other: ClaimedAlert) =>
    other.kind !== alert.kind && other.itemId === alert.itemId;
  return alert.format === 'auction' && together.some(isEnding) ? 'yield' : 'push';
}
