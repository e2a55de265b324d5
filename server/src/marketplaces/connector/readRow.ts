import {isOnOrigin, itemIdSchema, removeUnprintable, toItemId, truncate} from '@hayamimi/core';
import type {Listing} from '../source';
import type {Fragment} from './document';
import type {Field, Fields, Profile} from './profile';
import {parseCount, parsePrice, parseTime} from './values';

const MAX_TITLE_LENGTH = 500;
const MAX_URL_LENGTH = 1000;
const MAX_PHOTOS = 20;

interface RowContext {
  profile: Profile;
  origins: readonly string[];
  /** What relative addresses are resolved against. */
  replyUrl: string;
}

/** The non-blank texts that a field finds. */
export function readField(row: Fragment, field: Field | undefined): string[] {
  const pattern = field?.pattern && new RegExp(field.pattern, 'u');
  return (field ? row.texts(field.select, field.attribute) : [])
    .map(text => (pattern ? (pattern.exec(text)?.slice(0, 2).pop() ?? '') : text))
    .map(text =>
      removeUnprintable(text)
        .replace(/[\t\n\r ]+/g, ' ')
        .trim(),
    )
    .filter(text => text !== '');
}

const decode = <Value>(codes: Record<string, Value>, code: string | undefined) =>
  code === undefined ? undefined : codes[Object.hasOwn(codes, code) ? code : '*'];

/** Throws, with the cause, for a row that cannot be read. A wrong value is worse than none. */
export function readRow(row: Fragment, fields: Fields, context: RowContext): Listing {
  const {profile, origins, replyUrl} = context;
  type Name = Exclude<keyof Fields, 'hasNoPrice' | 'isAuction' | 'isPromoted'>;

  const textOf = (name: Name) => readField(row, fields[name])[0];
  const flag = (query: string | undefined) => query !== undefined && row.has(query);
  const missing = (name: Name): never => {
    throw new Error(`No ${name}`);
  };
  const parsed = <Value>(name: Name, parse: (text: string) => Value | undefined) => {
    const text = textOf(name);
    const value = text === undefined ? null : parse(text);
    if (value === undefined) {
      throw new Error(`Cannot read ${name} "${truncate(text ?? '', 80)}"`);
    }
    return value;
  };
  // An epoch of 0 is how some replies leave a time out.
  const time = (name: Name) => parsed(name, text => (text === '0' ? null : parseTime(text)));

  const resolve = (link: string) => {
    const url = URL.parse(link, replyUrl)?.href ?? '';
    return url.length <= MAX_URL_LENGTH ? url : '';
  };
  const ownPage = (link: string) => [resolve(link)].find(url => isOnOrigin(url, origins));
  const pictures = (field: Field | undefined) =>
    readField(row, field)
      .slice(0, MAX_PHOTOS)
      .map(resolve)
      .filter(url => url.startsWith('https://') || isOnOrigin(url, origins));

  const isUsableId = (text: string) => itemIdSchema.safeParse(toItemId(profile.id, text)).success;
  const nativeId = parsed('id', text => [text].find(isUsableId)) ?? missing('id');
  const isAuction = flag(fields.isAuction);
  const imageUrls = pictures(fields.photos);

  return {
    id: toItemId(profile.id, nativeId),
    marketplace: profile.id,
    title: truncate(textOf('title') ?? missing('title'), MAX_TITLE_LENGTH),
    priceJpy: flag(fields.hasNoPrice) ? null : (parsed('price', parsePrice) ?? missing('price')),
    itemCondition: decode(profile.itemConditions, textOf('itemCondition')) ?? null,
    category: decode(profile.categories, textOf('category')) ?? null,
    imageUrl: pictures(fields.thumbnail)[0] ?? imageUrls[0] ?? null,
    imageUrls,
    pageUrl:
      parsed('pageUrl', ownPage) ??
      profile.pageUrl?.replaceAll('{id}', encodeURIComponent(nativeId)) ??
      missing('pageUrl'),
    format: isAuction ? 'auction' : 'fixed',
    // A fixed-price row's end time is only when the listing lapses.
    endsAt: isAuction ? time('endsAt') : null,
    bidCount: isAuction ? parsed('bidCount', text => parseCount(text) ?? 0) : null,
    status: parsed('status', code => decode(profile.statuses, code)) ?? 'on_sale',
    listedAt: time('listedAt'),
    bumpedAt: time('bumpedAt'),
    soldAt: time('soldAt'),
    promoted: flag(fields.isPromoted),
  };
}
