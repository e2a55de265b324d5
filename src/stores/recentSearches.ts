import {keywordKey} from '@hayamimi/core';
import {z} from 'zod';
import {createStoredStore} from './createStoredStore';
import {resetWithSession} from './session';

const MAX_RECENT_SEARCHES = 10;

export const useRecentSearches = createStoredStore(
  {key: 'recentSearches', isCache: true, schema: z.object({keywords: z.array(z.string())})},
  {keywords: []},
);
resetWithSession(useRecentSearches);

export function rememberSearch(keyword: string): void {
  useRecentSearches.setState(({keywords}) => {
    const others = keywords.filter(each => keywordKey(each) !== keywordKey(keyword));
    return {keywords: [keyword, ...others].slice(0, MAX_RECENT_SEARCHES)};
  });
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({keywords: []});
}
