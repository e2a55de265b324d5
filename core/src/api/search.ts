import {z} from 'zod';
import {MARKETPLACE_IDS, marketplaceIdSchema} from '../catalog';
import {criteriaChecks, criteriaFields} from '../condition';
import {itemSchema} from '../item';
import {endpoint} from './endpoint';
import {cursorSchema, queryList, queryNumber, queryText} from './query';

export const SEARCH_SORTS = ['newest', 'cheapest'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const criteriaQueryFields = {
  keyword: criteriaFields.keyword,
  excludeWords: queryList(criteriaFields.excludeWords).prefault(null),
  priceMin: queryNumber(criteriaFields.priceMin).prefault(null),
  priceMax: queryNumber(criteriaFields.priceMax).prefault(null),
  conditions: queryList(criteriaFields.conditions).prefault(null),
  category: queryText(criteriaFields.category).prefault(null),
  marketplaces: queryList(criteriaFields.marketplaces).prefault([...MARKETPLACE_IDS]),
};

/** The marketplaces that were asked. `skipped` ones gave no answer, so their items are missing. */
const askedSchema = z.array(
  z.object({id: marketplaceIdSchema, delayed: z.boolean(), skipped: z.boolean()}),
);

export const searchEndpoints = {
  search: endpoint({
    method: 'GET',
    path: '/v1/search',
    summary: 'Search the marketplaces for items on sale, merged into one list',
    query: z
      .object({
        ...criteriaQueryFields,
        sort: z.enum(SEARCH_SORTS).default('newest'),
        cursor: cursorSchema.optional(),
      })
      .check(...criteriaChecks),
    reply: z.object({
      items: z.array(itemSchema),
      nextCursor: z.string().nullable(),
      marketplaces: askedSchema,
    }),
  }),
  previewCriteria: endpoint({
    method: 'POST',
    path: '/v1/search/preview',
    summary: 'Show the newest items that a draft matches, and those its excluded words remove',
    body: z.object(criteriaFields).check(...criteriaChecks),
    reply: z.object({
      matching: z.array(itemSchema),
      excluded: z.array(itemSchema),
      /** The marketplaces hold more than was read. */
      hasMore: z.boolean(),
      marketplaces: askedSchema,
    }),
  }),
};
