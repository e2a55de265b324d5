import {z} from 'zod';
import type {Lot} from '../market';
import {japanTime, markup, sendItemPage, sendPage} from './html';
import {codesOf, idSchema, lotQuerySchema, soldAtOf, type Site, type SiteRoutes} from './site';

const FULL_WIDTH_OFFSET = 0xfee0;

const fullWidthYen = (amount: number) =>
  `${amount.toLocaleString('en').replace(/./g, digit => String.fromCharCode(digit.charCodeAt(0) + FULL_WIDTH_OFFSET))}円`;

function toRow(site: Site, lot: Lot) {
  const {category, status} = codesOf(site, lot);
  const auction = markup`<span class="bids">${lot.bidCount}件</span> <time class="ends">${japanTime(lot.endsAt)}</time>`;
  return markup`<li data-id="${lot.nativeId}">
    <a href="../goods/${encodeURIComponent(lot.nativeId)}"><img src="${lot.photos[0]}" alt=""> <b>${lot.title}</b></a>
    ${lot.priceJpy === null ? markup`<em class="ask">価格相談</em>` : markup`<em>${fullWidthYen(lot.priceJpy)}</em>`}
    <span class="category">${category}</span> <span class="status">${status}</span>
    <time class="sold">${japanTime(soldAtOf(lot))}</time> ${lot.format === 'auction' && auction}</li>`;
}

/** HTML, by keyword only. The listed time and the grade are only on the item's own page. */
export const nomidoriRoutes: SiteRoutes = (app, site) => {
  app.get('/search/:keyword', (request, reply) => {
    const {keyword} = z.object({keyword: z.string()}).parse(request.params);
    const {page = 1, ...query} = lotQuerySchema.parse(request.query);
    const lots = site.market.search({...query, keyword});
    const end = page * site.pageSize;
    const rows = lots.slice(end - site.pageSize, end).map(lot => toRow(site, lot));
    const next = end < lots.length && markup`<a rel="next" href="?page=${page + 1}">次へ</a>`;
    const results = markup`<ul class="goods">${rows}</ul>${next}`;
    const none = markup`<p class="no-goods">該当する商品はありません。</p>`;
    return sendPage(reply, site, keyword, rows.length > 0 ? results : none);
  });

  app.get('/goods/:id', (request, reply) =>
    sendItemPage(reply, site, site.market.find(idSchema.parse(request.params).id), lot =>
      codesOf(site, lot),
    ),
  );
};
