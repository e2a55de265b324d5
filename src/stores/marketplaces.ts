import {endpoints, marketplaceStatusSchema, type MarketplaceId} from '@hayamimi/core';
import {z} from 'zod';
import {i18n} from '../i18n';
import {api} from '../services/api';
import {setServerTime} from './clock';
import {useIsOffline} from './connection';
import {createStoredStore} from './createStoredStore';
import {oneAtATime} from './oneAtATime';

export const useMarketplaces = createStoredStore(
  {
    key: 'marketplaces',
    isCache: true,
    schema: z.object({marketplaces: z.array(marketplaceStatusSchema)}),
  },
  {marketplaces: []},
  {isCurrent: false},
);

export const findMarketplace = (id: MarketplaceId, {marketplaces} = useMarketplaces.getState()) =>
  marketplaces.find(marketplace => marketplace.id === id);

export const marketplaceName = (id: MarketplaceId, state = useMarketplaces.getState()): string =>
  findMarketplace(id, state)?.name ?? i18n.t('item.marketplaceSlot', {id});

/** False while the statuses come from the cache, when none may be shown as on time. */
export function useIsStatusCurrent(): boolean {
  const offline = useIsOffline();
  return useMarketplaces(state => state.isCurrent) && !offline;
}

export const refreshMarketplaces = oneAtATime(async () => {
  try {
    const {marketplaces, now} = await api(endpoints.listMarketplaces);
    setServerTime(now);
    useMarketplaces.setState({marketplaces, isCurrent: true});
  } catch (error) {
    useMarketplaces.setState({isCurrent: false});
    throw error;
  }
});
