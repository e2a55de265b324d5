import {formatYen, SECOND, type Item, type Match} from '@hayamimi/core';
import {i18n} from '../../i18n';
import {formatSpan} from '../../i18n/time';

export const formatPrice = (priceJpy: number | null): string =>
  priceJpy === null ? i18n.t('item.noPrice') : formatYen(priceJpy);

/** Null for an auction with no end yet, and for a fixed price, whose end time means nothing. */
export const auctionEnd = ({format, endsAt}: Item): number | null =>
  format === 'auction' && endsAt !== null ? Date.parse(endsAt) : null;

export const hasEnded = (item: Item, now: number): boolean =>
  item.status !== 'on_sale' || (auctionEnd(item) ?? Infinity) <= now;

/** How soon after listing a new item was found, where the listed time is known. */
export const timeToFind = ({kind, item, foundAt}: Match): string | null =>
  kind === 'new_listing' && item.listedAt !== null
    ? formatSpan(Math.max(SECOND, Date.parse(foundAt) - Date.parse(item.listedAt)))
    : null;
