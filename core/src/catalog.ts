import {z} from 'zod';

/** Four slots. The operator's profiles say which marketplace fills each. */
export const MARKETPLACE_IDS = ['A', 'B', 'C', 'D'] as const;
export const marketplaceIdSchema = z.enum(MARKETPLACE_IDS);
export type MarketplaceId = z.infer<typeof marketplaceIdSchema>;

/** Wear grades, best first. */
export const ITEM_CONDITIONS = ['new', 'like_new', 'good', 'fair', 'poor', 'junk'] as const;
export const itemConditionSchema = z.enum(ITEM_CONDITIONS);
export type ItemCondition = z.infer<typeof itemConditionSchema>;

export const CATEGORIES = [
  'fashion',
  'watches',
  'camera',
  'electronics',
  'audio',
  'games',
  'trading_cards',
  'toys',
  'books',
  'music',
  'instruments',
  'sports',
  'home',
  'tools',
  'beauty',
  'vehicles',
  'antiques',
  'other',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;
