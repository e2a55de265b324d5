import {z} from 'zod';
import {
  categorySchema,
  itemConditionSchema,
  marketplaceIdSchema,
  type MarketplaceId,
} from './catalog';
import {isoTimeSchema} from './time';

/** `marketplace:nativeId` */
export const itemIdSchema = z.string().regex(/^[A-D]:[!-~]{1,128}$/);

export const toItemId = (marketplace: MarketplaceId, nativeId: string): string =>
  `${marketplace}:${nativeId}`;

export const splitItemId = (itemId: string): {marketplace: MarketplaceId; nativeId: string} => ({
  marketplace: marketplaceIdSchema.parse(itemId[0]),
  nativeId: itemId.slice(2),
});

/** A null is a value that the marketplace does not state. */
export const itemSchema = z.object({
  id: itemIdSchema,
  marketplace: marketplaceIdSchema,
  title: z.string(),
  priceJpy: z.int().nullable(),
  itemCondition: itemConditionSchema.nullable(),
  category: categorySchema.nullable(),
  imageUrl: z.string().nullable(),
  /** Full-size photos. Often empty until the item's own page has been read. */
  imageUrls: z.array(z.string()),
  pageUrl: z.string(),
  format: z.enum(['fixed', 'auction']),
  endsAt: isoTimeSchema.nullable(),
  bidCount: z.int().nullable(),
  status: z.enum(['on_sale', 'sold', 'ended']),
  listedAt: isoTimeSchema.nullable(),
  seenAt: isoTimeSchema,
});
export type Item = z.infer<typeof itemSchema>;

/** Whole percent below the going price. An auction's price is not final, so it has none. */
export function percentBelowGoingPrice(
  item: Pick<Item, 'format' | 'priceJpy'>,
  goingPrice: number | null,
): number | null {
  if (item.format !== 'fixed' || item.priceJpy === null || !goingPrice) {
    return null;
  }
  const percent = Math.floor(((goingPrice - item.priceJpy) * 100) / goingPrice);
  return percent >= 1 ? percent : null;
}
