import {SECOND} from '@hayamimi/core';
import type {Lot} from '../market';
import {markup, sendItemPage, sendPage} from './html';
import {codesOf, idSchema, lotQuerySchema, soldAtOf, type Site, type SiteRoutes} from './site';

const PROMOTED_ROWS = 3;

const yen = (amount: number) => `${amount.toLocaleString('en')}円`;

function priceOf({priceJpy, format}: Lot) {
  if (priceJpy === null) {
    return markup`<p class="ask">価格相談</p>`;
  }
  const text =
    format === 'auction'
      ? `現在 ${yen(priceJpy)} 即決 ${yen(priceJpy * 2)}`
      : `即決 ${yen(priceJpy)}`;
  return markup`<p>${text}</p>`;
}

function toRow(site: Site, lot: Lot, kind: 'result' | 'featured') {
  const times = {st: lot.listedAt, up: lot.bumpedAt, end: lot.endsAt, sold: soldAtOf(lot)};
  const tracking = Object.entries(times).flatMap(([name, ms]) =>
    ms ? `${name}:${Math.floor(ms / SECOND)};` : [],
  );
  const {grade, category, status} = codesOf(site, lot);
  return markup`<li class="${kind} ${lot.format}" data-lot="${lot.nativeId}" data-track="bids:${lot.bidCount};${tracking}"
    data-grade="${grade}" data-category="${category}" data-status="${status}">
    <img src="${lot.photos[0]}" alt=""> <a href="lots/${encodeURIComponent(lot.nativeId)}">${lot.title}</a>${priceOf(lot)}</li>`;
}

/** An auction site in HTML. Promoted rows top every page, and an empty result is a 404. */
export const serimaruRoutes: SiteRoutes = (app, site) => {
  app.get('/search', (request, reply) => {
    const {page: first = 1, ...query} = lotQuerySchema.parse(request.query);
    const lots = site.market.search(query);
    const rows = lots
      .slice(first - 1, first - 1 + site.pageSize)
      .map(lot => toRow(site, lot, 'result'));
    if (rows.length === 0) {
      return sendPage(
        reply.code(404),
        site,
        '検索',
        markup`<p id="no-hits">一致する商品はありません。</p>`,
      );
    }
    const following = first + site.pageSize;
    const next =
      following <= lots.length && markup`<a id="next" href="?page=${following}">次へ</a>`;
    const promoted = lots.filter(({status}) => status === 'on_sale').slice(-PROMOTED_ROWS);
    return sendPage(
      reply,
      site,
      '検索',
      markup`<ol id="lots">${promoted.map(lot => toRow(site, lot, 'featured'))}${rows}</ol>${next}`,
    );
  });

  app.get('/lots/:id', (request, reply) =>
    sendItemPage(reply, site, site.market.find(idSchema.parse(request.params).id), lot =>
      codesOf(site, lot),
    ),
  );
};
