import {matchSchema, type Item, type Match} from '@hayamimi/core';
import {useMemo} from 'react';
import {z} from 'zod';
import {useConditions} from './conditions';
import {createStoredStore} from './createStoredStore';
import {keepUnchanged} from './keepUnchanged';
import {createMatchPager, NO_PAGES} from './matchPager';
import {resetWithSession} from './session';

const CACHED_MATCHES = 100;

export const useFeed = createStoredStore(
  {
    key: 'feed',
    isCache: true,
    schema: z.object({matches: z.array(matchSchema).nullable()}),
    trim: ({matches}) => ({matches: matches && matches.slice(0, CACHED_MATCHES)}),
  },
  {matches: null},
  NO_PAGES,
);
resetWithSession(useFeed);

export const feedPager = createMatchPager(useFeed);

/** The feed, less the rows of conditions that have been deleted since they were read. */
export function useFeedMatches(): Match[] | null {
  const matches = useFeed(state => state.matches);
  const conditions = useConditions(state => (state.isLoaded ? state.byId : null));
  return useMemo(
    () =>
      matches && conditions
        ? matches.filter(match => match.conditionIds.some(id => conditions.has(id)))
        : matches,
    [matches, conditions],
  );
}

export function updateFeedItem(item: Item): void {
  const {matches} = useFeed.getState();
  if (matches) {
    const updated = matches.map(match => (match.item.id === item.id ? {...match, item} : match));
    useFeed.setState({matches: keepUnchanged(matches, updated)});
  }
}
