import {endpoints, isApiError, SECOND, type Item} from '@hayamimi/core';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {StackParams} from '../../navigation/routes';
import {api} from '../../services/api';
import {useIsOffline} from '../../stores/connection';
import {updateFavourites} from '../../stores/favourites';
import {updateFeedItem, useFeed} from '../../stores/feed';
import {markRead} from '../../stores/unread';

/** Bids move an open auction's price and its end. */
const AUCTION_REFRESH_MS = 15 * SECOND;

const isOpenAuction = (item?: Item) => item?.format === 'auction' && item.status === 'on_sale';

/** Shows what the phone already knows of the item, then the latest, which the lists also get. */
export function useItem({itemId: id, ...given}: StackParams['ItemDetail']) {
  const match = useFeed(({matches}) => given.match ?? matches?.find(each => each.item.id === id));
  const offline = useIsOffline();
  const {data, error, refetch} = useQuery({
    queryKey: ['item', id],
    queryFn: ({signal}) => api(endpoints.getItem, {params: {id}, signal}),
    refetchInterval: ({state}) => isOpenAuction(state.data?.item) && AUCTION_REFRESH_MS,
    // The user may be returning from the marketplace, having bid or bought.
    refetchOnWindowFocus: true,
    enabled: useIsFocused() && !offline,
    gcTime: 0,
  });

  useEffect(() => match && markRead(match), [match]);

  useEffect(() => {
    if (data) {
      updateFeedItem(data.item);
      updateFavourites([data.item]);
    }
  }, [data]);

  const known = data?.item ?? given.item ?? match?.item;
  const isGone = isApiError(error, 'not_found');
  return {
    item: known && isGone ? {...known, status: 'ended' as const} : known,
    match,
    error,
    isGone,
    isStale: !offline && !error && !!data?.stale,
    refetch,
  };
}
