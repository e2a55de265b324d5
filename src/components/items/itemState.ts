import {formatYen, type Item} from '@hayamimi/core';
import {i18n} from '../../i18n';

export const formatPrice = (priceJpy: number | null): string =>
  priceJpy === null ? i18n.t('item.noPrice') : formatYen(priceJpy);

/** Null for an auction with no end yet, and for a fixed price, whose end time means nothing. */
export const auctionEnd = ({format, endsAt}: Item): number | null =>
  format === 'auction' && endsAt !== null ? Date.parse(endsAt) : null;

export const hasEnded = (item: Item, now: number): boolean =>
  item.status !== 'on_sale' || (auctionEnd(item) ?? Infinity) <= now;
