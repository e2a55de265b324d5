import {z} from 'zod';
import {itemSchema} from '../item';
import {isoTimeSchema} from '../time';
import {endpoint} from './endpoint';
import {criteriaQueryFields} from './search';

const priceStatSchema = z.object({
  keyword: z.string(),
  /** A Monday in Japan. */
  weekStart: z.iso.date(),
  min: z.int(),
  avg: z.int(),
  max: z.int(),
  sampleSize: z.int(),
});
export type PriceStat = z.infer<typeof priceStatSchema>;

const priceAnalysisSchema = z.object({
  /** All 12 weeks, oldest first. One that is not in `weeks` is a gap. */
  weekStarts: z.array(z.iso.date()),
  /** Weeks with sales, oldest first. Empty when there is not enough data. */
  weeks: z.array(priceStatSchema),
  sampleSize: z.int(),
  /** The median of recent sales. Null when there is not enough data. */
  goingPrice: z.int().nullable(),
  summary: z.string(),
  /** A marketplace gave no answer, or had more sales than could be read. */
  incomplete: z.boolean(),
  recentSales: z.array(z.object({item: itemSchema, soldAt: isoTimeSchema})),
});
export type PriceAnalysis = z.infer<typeof priceAnalysisSchema>;

const {keyword, excludeWords, conditions, category} = criteriaQueryFields;

export const priceEndpoints = {
  getPriceStats: endpoint({
    method: 'GET',
    path: '/v1/price-stats',
    summary: 'Weekly sale prices over the last 12 weeks. Pro only',
    query: z.object({
      keyword,
      excludeWords,
      conditions,
      category,
      language: z.enum(['en', 'ja']).default('en'),
    }),
    reply: priceAnalysisSchema,
  }),
};
