import type {Item} from '@hayamimi/core';
import {createNavigationContainerRef} from '@react-navigation/native';
import type {NotificationTarget} from '../services/types';
import {currentTier} from '../stores/account';
import type {PriceScope, StackParams, WatchSection} from './routes';

/** Navigates from where there is no screen: a notification, a notice or a prompt. */
export const navigationRef = createNavigationContainerRef<StackParams>();

export const openWatch = (section: WatchSection) =>
  navigationRef.navigate('Tabs', {screen: 'Watch', params: {section}}, {pop: true});

export function openPriceTrend(
  {keyword, excludeWords, conditions, category}: PriceScope,
  item?: Item,
): void {
  const params = {keyword, excludeWords, conditions, category, item};
  if (currentTier() === 'pro') {
    navigationRef.navigate('PriceAnalysis', params);
  } else {
    navigationRef.navigate('Paywall', {then: params});
  }
}

export function openNotificationTarget(target: NotificationTarget): void {
  if (target.screen === 'item') {
    navigationRef.navigate('ItemDetail', {itemId: target.itemId});
  } else if (target.screen === 'settings') {
    navigationRef.navigate('Tabs', {screen: 'Settings'}, {pop: true});
  } else {
    openWatch(target.screen === 'feed' ? 'new' : 'conditions');
  }
}
