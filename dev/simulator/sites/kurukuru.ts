import {DAY} from '@hayamimi/core';
import type {Lot} from '../market';
import {embeddedJson, japanTime, sendItemPage, sendPage} from './html';
import {
  codesOf,
  idSchema,
  inPlainWords,
  lotQuerySchema,
  soldAtOf,
  type Site,
  type SiteRoutes,
} from './site';

const withOffset = (ms: number | null) =>
  japanTime(ms)?.replaceAll('/', '-').replace(' ', 'T').concat('+09:00');

const toProduct = (site: Site, lot: Lot) => ({
  code: lot.nativeId,
  path: `${site.root}/products/${encodeURIComponent(lot.nativeId)}`,
  title: lot.title,
  price: lot.priceJpy,
  ...codesOf(site, lot),
  images: lot.photos.map(src => ({src})),
  saleType: lot.format,
  bids: lot.bidCount,
  openedAt: withOffset(lot.listedAt),
  raisedAt: withOffset(lot.bumpedAt),
  // A fixed-price listing lapses after a year.
  closesAt: withOffset(lot.format === 'auction' ? lot.endsAt : lot.listedAt + 365 * DAY),
  soldAt: withOffset(soldAtOf(lot)),
});

/** JSON inside HTML, paged by offset, with relative links. */
export const kurukuruRoutes: SiteRoutes = (app, site) => {
  app.get('/search', (request, reply) => {
    const {page: offset = 0, ...query} = lotQuerySchema.parse(request.query);
    const lots = site.market.search(query);
    const products = lots.slice(offset, offset + site.pageSize).map(lot => toProduct(site, lot));
    const search = {products, hasMore: offset + site.pageSize < lots.length};
    return sendPage(reply, site, '検索', embeddedJson('state', {search}));
  });

  app.get('/products/:id', (request, reply) =>
    sendItemPage(reply, site, site.market.find(idSchema.parse(request.params).id), lot => ({
      ...inPlainWords(lot),
      extra: embeddedJson('state', {product: toProduct(site, lot)}),
    })),
  );
};
