import {endpoints, type ConditionDraft, type Criteria, type SearchSort} from '@hayamimi/core';
import {hashKey, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../../services/api';
import {queryClient} from '../../services/queryClient';
import {useIsOffline} from '../../stores/connection';
import {skippedIn} from './SkippedBanner';

export type SearchCriteria = Pick<ConditionDraft, keyof Criteria>;

const keyOf = (criteria: SearchCriteria) => ['search', hashKey([criteria])];

export const restartSearch = (criteria: SearchCriteria) =>
  queryClient.resetQueries({queryKey: keyOf(criteria)});

/** Each search has a cache entry of its own, so an old reply cannot replace a newer one. */
export function useSearch(criteria: SearchCriteria, sort: SearchSort) {
  const {data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage} =
    useInfiniteQuery({
      queryKey: [...keyOf(criteria), sort],
      queryFn: ({pageParam: cursor, signal}) =>
        api(endpoints.search, {query: {...criteria, sort, cursor}, signal}),
      initialPageParam: null as string | null,
      getNextPageParam: page => page.nextCursor,
      enabled: !useIsOffline(),
      staleTime: Infinity,
      gcTime: 0,
    });

  const items = useMemo(() => {
    const all = data?.pages.flatMap(page => page.items);
    return all && [...new Map(all.map(item => [item.id, item])).values()];
  }, [data]);

  return {
    items,
    error,
    asked: data?.pages[0]?.marketplaces ?? [],
    skipped: skippedIn(data?.pages.flatMap(page => page.marketplaces) ?? []),
    more: hasNextPage
      ? {
          load: () => fetchNextPage({cancelRefetch: false}),
          hasFailed: isFetchNextPageError && !isFetching,
          // The filters can empty a page that is not the last, and then no scrolling asks for the next.
          needsTap: !isFetching && data?.pages.at(-1)?.items.length === 0,
        }
      : null,
    restart: () => restartSearch(criteria),
  };
}
