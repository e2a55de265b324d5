import type {
  Entitlement,
  IdentityProof,
  Item,
  MarketplaceId,
  PlanId,
  ProSource,
  Provider,
  PushPayload,
} from '@hayamimi/core';
import axios from 'axios';

export type FaultMode = 'none' | 'down' | 'slow' | 'rate_limited' | 'block_page' | 'frozen';

export interface Faults {
  marketplaces: {id: MarketplaceId; name: string; color: string; mode: FaultMode}[];
  pushesFailing: boolean;
}

export interface InboxMessage {
  channel: 'mail' | 'sms';
  to: string;
  subject: string | null;
  text: string;
  sentAt: string;
}

export type Listing = Pick<Item, 'marketplace' | 'title' | 'priceJpy'> &
  Partial<Item> & {nativeId: string; soldAt?: string};

export type ExampleListing = Partial<
  Pick<Item, 'marketplace' | 'priceJpy' | 'itemCondition' | 'category' | 'format'>
> & {keyword?: string; endsInMinutes?: number};

interface SentPush {
  id: string;
  kind: PushPayload['kind'];
  itemId?: string;
  sentAt: string;
}

/** The dev controls' client, for the stand-ins, the preview's panel and the browser tests. */
export function createDevControls(devUrl: string) {
  const http = axios.create({baseURL: devUrl, proxy: false});
  const get = async <Reply>(path: string, params?: object) =>
    (await http.get<Reply>(path, {params})).data;
  const post = async <Reply = void>(path: string, body: object = {}) =>
    (await http.post<Reply>(path, body)).data;

  return {
    list: (listings: Listing[]) => post('/listings', listings),
    listExample: (listing: ExampleListing) =>
      post<{id: string; title: string; priceJpy: number}>('/listings/example', listing),
    getTime: async () => new Date((await get<{now: string}>('/clock')).now),
    advanceClock: (seconds: number) => post('/clock/advance', {seconds}),
    setPlan: (accountId: string, plan: ProSource, expiresAt?: string) =>
      post(`/accounts/${accountId}/plan`, {plan, expiresAt}),
    getFaults: () => get<Faults>('/faults'),
    setFault: (id: MarketplaceId, mode: FaultMode) => post(`/marketplaces/${id}/fault`, {mode}),
    setPushesFailing: (failing: boolean) => post('/pushes/fault', {failing}),
    getPushes: async (accountId: string) =>
      (await get<{pushes: SentPush[]}>('/pushes', {accountId})).pushes,
    getInbox: async () => (await get<{messages: InboxMessage[]}>('/inbox')).messages,
    issueIdentityToken: (provider: Provider, subject: string) =>
      post<IdentityProof>('/identity-tokens', {provider, subject}),
    buy: (storeAccount: string, planId: PlanId) =>
      post<Entitlement>('/store/purchases', {storeAccount, planId}),
    getEntitlement: async (storeAccount: string) =>
      (await get<{entitlement: Entitlement | null}>('/store/entitlement', {storeAccount}))
        .entitlement,
    openSampleAccount: () => post<{accountId: string; token: string}>('/sample-account'),
  };
}

export type DevControls = ReturnType<typeof createDevControls>;
