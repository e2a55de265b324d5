import {MAX_PRICE, SECOND} from '@hayamimi/core';
import type {Lot} from '../market';
import {sendItemPage} from './html';
import {
  codesOf,
  idSchema,
  inPlainWords,
  lotQuerySchema,
  soldAtOf,
  type Site,
  type SiteRoutes,
} from './site';

const epoch = (ms: number | null) => (ms === null ? '0' : String(Math.floor(ms / SECOND)));

const toRow = (site: Site, lot: Lot) => ({
  id: lot.nativeId,
  name: lot.title,
  price: String(lot.priceJpy ?? MAX_PRICE),
  priceHidden: lot.priceJpy === null,
  ...codesOf(site, lot),
  thumbnails: lot.photos.slice(0, 1),
  created: epoch(lot.listedAt),
  updated: epoch(lot.bumpedAt),
  sold: epoch(soldAtOf(lot)),
  auction:
    lot.format === 'auction' ? {bids: String(lot.bidCount), closes: epoch(lot.endsAt)} : null,
});

/** JSON by POST, paged by token. Numbers arrive as strings, and "no price" as 9999999. */
export const tsubameRoutes: SiteRoutes = (app, site) => {
  app.post('/api/search', async request => {
    const {page: below = Infinity, ...query} = lotQuerySchema.parse(request.body);
    const lots = site.market.search(query);
    // Among the newest, a token names a place, so new listings do not shift later pages.
    const placeOf = (lot: Lot, index: number) => (query.order === 'newest' ? lot.rank : -index);
    const start = lots.findLastIndex((lot, index) => placeOf(lot, index) >= below) + 1;
    const end = start + site.pageSize;
    return {
      items: lots.slice(start, end).map(lot => toRow(site, lot)),
      meta: {next: end < lots.length ? String(placeOf(lots[end - 1]!, end - 1)) : ''},
    };
  });

  app.get('/api/items/:id', async (request, reply) => {
    const lot = site.market.find(idSchema.parse(request.params).id);
    return lot
      ? {data: {...toRow(site, lot), photos: lot.photos}}
      : reply.code(404).send({error: 'no_such_item'});
  });

  app.get('/items/:id', (request, reply) =>
    sendItemPage(reply, site, site.market.find(idSchema.parse(request.params).id), inPlainWords),
  );
};
