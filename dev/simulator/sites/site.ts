import {WORDING} from '@hayamimi/core';
import type {Profile} from '@hayamimi/server/marketplaces/connector/profile';
import {findKey} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {Lot, Market} from '../market';

export interface Site {
  market: Market;
  profile: Profile;
  pageSize: number;
  /** The path that its pages are under. */
  root: string;
}

export type SiteRoutes = (app: FastifyInstance, site: Site) => void;

export const lotQuerySchema = z.object({
  keyword: z.string().optional(),
  order: z.enum(['newest', 'cheapest', 'sold']).default('newest'),
  priceMin: z.coerce.number().optional(),
  priceMax: z.coerce.number().optional(),
  /** A token, an offset or a page number. */
  page: z.coerce.number().optional(),
});

export const idSchema = z.object({id: z.string()});

/** The site's own codes for a lot's grade, category and status. */
export const codesOf = ({profile}: Site, lot: Lot) => ({
  grade: findKey(profile.itemConditions, grade => grade === lot.itemCondition),
  category: findKey(profile.categories, category => category === lot.category),
  status: findKey(profile.statuses, status => status === lot.status),
});

/** When it sold, once it has. */
export const soldAtOf = (lot: Lot): number | null => (lot.status === 'on_sale' ? null : lot.soldAt);

export const inPlainWords = ({itemCondition, category}: Lot) => ({
  grade: itemCondition ? WORDING.ja.itemConditions[itemCondition] : undefined,
  category: category ? WORDING.ja.categories[category] : undefined,
});
