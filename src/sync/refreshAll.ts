import {hasPendingRedemption, redeemWaitingPurchase} from '../services/purchases';
import {reportError} from '../services/registry';
import {refreshAccount, refreshCapabilities} from '../stores/account';
import {refreshConditions, useEditQueue} from '../stores/conditions';
import {isOffline} from '../stores/connection';
import {feedPager, useFeed} from '../stores/feed';
import {refreshMarketplaces} from '../stores/marketplaces';
import {registerPushToken, reportTimeZone} from './describePhone';

let hasFailed = false;

/** Waits for refreshes that nobody is watching. One that fails is made up for by `catchUp`. */
export async function inBackground(...refreshes: Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(refreshes)) {
    if (result.status === 'rejected') {
      hasFailed = true;
      reportError(result.reason);
    }
  }
}

/** A match also moves its conditions' last match time, and its age is told by the server's clock. */
export const refreshMatches = () =>
  inBackground(feedPager.refresh(), refreshConditions(), refreshMarketplaces());

export function refreshAll(): Promise<void> {
  hasFailed = false;
  return inBackground(
    refreshMatches(),
    refreshAccount().then(() => inBackground(reportTimeZone(), redeemWaitingPurchase())),
    refreshCapabilities(),
    registerPushToken(),
  );
}

/** Retries whatever failed since the last call, and refreshes the marketplaces' health. */
export function catchUp(): Promise<void> {
  const isBehind =
    hasFailed ||
    isOffline() ||
    useFeed.getState().error ||
    useEditQueue.getState().edits.length > 0;
  if (isBehind) {
    return refreshAll();
  }
  return hasPendingRedemption()
    ? inBackground(refreshMarketplaces(), redeemWaitingPurchase())
    : inBackground(refreshMarketplaces());
}
