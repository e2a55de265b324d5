import {useAccount} from './account';
import {useEditQueue, useServerCopy} from './conditions';
import {useFavourites} from './favourites';
import {useFeed} from './feed';
import {useMarketplaces} from './marketplaces';
import {oneAtATime} from './oneAtATime';
import {useRecentSearches} from './recentSearches';
import {useShown} from './shown';
import {useReadMarks} from './unread';

export const STORED = [
  useAccount,
  useEditQueue,
  useFavourites,
  useFeed,
  useMarketplaces,
  useReadMarks,
  useRecentSearches,
  useServerCopy,
  useShown,
];

const unloaded = () => STORED.filter(store => !store.persist.hasHydrated());

/** Reads each store from the device, once. Rejects if one that is not a cache could not be read. */
export const loadStores = oneAtATime(async () => {
  await Promise.all(unloaded().map(store => store.persist.rehydrate()));
  if (unloaded().length > 0) {
    throw new Error('Device storage could not be read.');
  }
});
