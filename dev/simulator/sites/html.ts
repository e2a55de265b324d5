import {formatYen, HOUR} from '@hayamimi/core';
import {escape} from 'es-toolkit';
import type {FastifyReply} from 'fastify';
import type {Lot} from '../market';
import type {Site} from './site';

class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (Array.isArray(content)) {
    return content.map(render).join('');
  }
  return content instanceof Markup
    ? content.source
    : escape(String(content === false ? '' : (content ?? '')));
}

/** Escapes what is put into it, so that a seller's title stays text. */
export const markup = (strings: TemplateStringsArray, ...values: Content[]) =>
  new Markup(String.raw({raw: strings}, ...values.map(render)));

export const embeddedJson = (id: string, data: unknown) =>
  new Markup(
    `<script id="${id}" type="application/json">${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`,
  );

/** As `2027/01/08 05:30:00`, with no zone. */
export const japanTime = (ms: number | null) =>
  ms === null
    ? null
    : new Date(ms + 9 * HOUR).toISOString().slice(0, 19).replace('T', ' ').replaceAll('-', '/');

const STYLE = markup`
  body { margin: 0; font: 15px/1.6 system-ui, sans-serif; color: #222; background: #fafafa }
  header { padding: 14px 24px; color: #fff; background: var(--brand); font-size: 20px; font-weight: 700 }
  header small { margin-left: 12px; font-size: 13px; font-weight: 400 }
  main { max-width: 920px; margin: 32px auto; padding: 0 24px }
  article { display: grid; grid-template-columns: repeat(auto-fit, minmax(280px, 1fr)); gap: 32px }
  .photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; align-content: start }
  .photos img { width: 100%; border-radius: 8px }
  .photos img:first-child { grid-column: 1 / -1 }
  li img { width: 48px; vertical-align: middle }
  h1 { margin: 0; font-size: 22px }
  .price { margin: 12px 0 24px; color: var(--brand); font-size: 32px; font-weight: 700 }
  dl { display: grid; grid-template-columns: 8em 1fr }
  dt, dd { margin: 0; padding: 10px 0; border-top: 1px solid #e4e4e4 }
  dt { color: #666 }`;

export function sendPage(reply: FastifyReply, {profile}: Site, title: string, body: Content) {
  const page = markup`<!doctype html><html lang="ja"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} | ${profile.name}</title><style>:root { --brand: ${profile.color} }${STYLE}</style></head>
    <body><header>${profile.name}<small>Simulated marketplace</small></header><main>${body}</main></body></html>`;
  return reply.type('text/html; charset=utf-8').send(page.source);
}

const STATUS_WORDS = {on_sale: '販売中', sold: '売り切れ', ended: '終了'};

/** The page that a buyer opens. `grade` and `category` are in the site's own words. */
export function sendItemPage(
  reply: FastifyReply,
  site: Site,
  lot: Lot | undefined,
  describe: (lot: Lot) => {grade?: string; category?: string; extra?: Content},
) {
  if (!lot) {
    return sendPage(
      reply.code(404),
      site,
      '404',
      markup`<p class="gone">この商品は削除されました。</p>`,
    );
  }
  const {grade, category, extra} = describe(lot);
  const isAuction = lot.format === 'auction';
  const facts = [
    ['status', '販売状況', STATUS_WORDS[lot.status]],
    ['grade', '商品の状態', grade],
    ['category', 'カテゴリー', category],
    ['listed', '出品日時', japanTime(lot.listedAt)],
    ['bids', '入札', isAuction && `${lot.bidCount}件`],
    ['ends', '終了日時', isAuction && japanTime(lot.endsAt)],
    ['id', '商品ID', lot.nativeId],
  ] as const;
  return sendPage(
    reply,
    site,
    lot.title,
    markup`<article><div class="photos">${lot.photos.map(photo => markup`<img src="${photo}" alt="">`)}</div>
      <div><h1>${lot.title}</h1>
      ${lot.priceJpy === null ? markup`<p class="price ask">価格相談</p>` : markup`<p class="price">${formatYen(lot.priceJpy)}</p>`}
      <dl>${facts.map(([name, label, value]) => value && markup`<dt>${label}</dt><dd class="${name}">${value}</dd>`)}</dl>
      </div></article>${extra}`,
  );
}
