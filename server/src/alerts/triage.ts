import {DAY, SECOND} from '@hayamimi/core';
import {isOnSale} from '../items/items';
import type {ClaimedAlert} from './claimAlerts';

const MAX_PRICE_AGE_MS = 15 * SECOND;
// After this delay the feed has long shown the alert, and a push would misrepresent it as new.
const MAX_PUSH_DELAY_MS = DAY;

/**
 * - `feedOnly`: the alert gets its feed row and no push.
 * - `reprice`: it waits until the auction's page has been read again.
 * - `defer`: it waits for the result of the same auction's ending push.
 */
export type AlertAction = 'push' | 'feedOnly' | 'reprice' | 'defer';

export function chooseAlertAction(alert: ClaimedAlert, now: number): AlertAction {
  const isPushAllowed =
    alert.notifications.enabled &&
    alert.conditions?.some(({active}) => active) &&
    now - alert.scheduledFor.getTime() < MAX_PUSH_DELAY_MS;
  if (!isPushAllowed || !isOnSale(alert, now)) {
    return 'feedOnly';
  }
  if (alert.kind === 'auction_ending') {
    return now - alert.pricedAt.getTime() <= MAX_PRICE_AGE_MS ? 'push' : 'reprice';
  }
  if (alert.endingPushState === 'sent') {
    return 'feedOnly';
  }
  return alert.endingPushState === 'pending' ? 'defer' : 'push';
}
