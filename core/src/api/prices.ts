import {z} from 'zod';
import {itemSchema} from '../item';
import {isoTimeSchema} from '../time';
import {endpoint} from './endpoint';
import {criteriaQueryFields} from './search';

export const priceStatSchema = z.object({
  keyword: z.string(),
  /** A Monday in Japan. */
  weekStart: z.iso.date(),
  min: z.int(),
  avg: z.int(),
  max: z.int(),
  sampleSize: z.int(),
});
export type PriceStat = z.infer<typeof priceStatSchema>;

export const priceAnalysisSchema = z.object({
  /** Weeks with sales, oldest first. Empty when there is not enough data. */
  weeks: z.array(priceStatSchema),
  sampleSize: z.int(),
  recentSales: z.array(z.object({item: itemSchema, soldAt: isoTimeSchema})),
});
export type PriceAnalysis = z.infer<typeof priceAnalysisSchema>;

const {keyword, excludeWords, conditions, category} = criteriaQueryFields;

export const priceEndpoints = {
  getPriceStats: endpoint({
    method: 'GET',
    path: '/v1/price-stats',
    summary: 'Weekly sale prices over the last 12 weeks. Pro only',
    query: z.object({keyword, excludeWords, conditions, category}),
    reply: priceAnalysisSchema,
  }),
};
