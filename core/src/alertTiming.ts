import {z} from 'zod';
import type {Tier} from './plans';
import {MINUTE} from './time';

export const matchKindSchema = z.enum(['new_listing', 'auction_ending']);
export type MatchKind = z.infer<typeof matchKindSchema>;

export const FREE_ALERT_DELAY_MS = 60 * MINUTE;
export const AUCTION_ENDING_WINDOW_MS = 10 * MINUTE;

/** When a match found at `now` becomes visible and its push is due. Times are epoch ms. */
export function alertTime(tier: Tier, kind: MatchKind, listedAt: number, now: number): number {
  return tier === 'free' && kind === 'new_listing'
    ? Math.max(now, listedAt + FREE_ALERT_DELAY_MS)
    : now;
}

export const isEndingSoon = (endsAt: number, now: number): boolean =>
  endsAt > now && endsAt - now <= AUCTION_ENDING_WINDOW_MS;
