import {z} from 'zod';
import {
  categorySchema,
  ITEM_CONDITIONS,
  itemConditionSchema,
  MARKETPLACE_IDS,
  marketplaceIdSchema,
} from './catalog';
import {MAX_EXCLUDE_WORDS, MAX_KEYWORD_LENGTH} from './limits';
import {compileTerms, splitKeyword, type Criteria} from './matching/criteria';
import {fold} from './matching/fold';
import {containsTerm} from './matching/term';
import {countCharacters, isPrintable, toSingleLine} from './text';
import {isoTimeSchema} from './time';
import type {Problem} from './wording/en';
import {MAX_PRICE} from './yen';

// An issue's message is the key of its wording, so that each front end shows its own language.
const problem = (key: Problem) => key;

const LIST_SEPARATOR = /[,，、､|｜]/;

// Allows repeated values, and bounds the number of issues that one invalid list can raise.
const MAX_ENUM_LIST_LENGTH = 100;

/** Splits a list as people type it: `ジャンク、部品取り` or `junk | box only`. */
export const splitTypedList = (typed: string): string[] =>
  typed
    .split(LIST_SEPARATOR)
    .map(toSingleLine)
    .filter(entry => entry !== '');

/** A field that may be left out or null, and then takes `fallback`. */
const optional = <Schema extends z.ZodType, const Fallback>(schema: Schema, fallback: Fallback) =>
  schema.nullish().transform(value => value ?? fallback);

const inOrderOf =
  <Value>(all: readonly Value[]) =>
  (chosen: Value[] | null | undefined) =>
    all.filter(value => chosen?.includes(value));

const fitsLength = (text: string) => countCharacters(text) <= MAX_KEYWORD_LENGTH;

const priceSchema = optional(
  z
    .int(problem('price_invalid'))
    .min(0, problem('price_out_of_range'))
    .max(MAX_PRICE, problem('price_out_of_range')),
  null,
);

export const keywordSchema = z
  .string(problem('keyword_blank'))
  .overwrite(toSingleLine)
  .min(1, problem('keyword_blank'))
  .refine(fitsLength, problem('keyword_too_long'))
  .refine(isPrintable, problem('unprintable'))
  .refine(keyword => compileTerms(splitKeyword(keyword)).length > 0, {
    error: problem('keyword_empty'),
    when: ({issues}) => issues.length === 0,
  });

const excludeWordsSchema = z
  .array(z.string())
  .max(MAX_EXCLUDE_WORDS, problem('exclude_too_many'))
  .refine(words => words.every(fitsLength), problem('exclude_too_long'))
  .refine(words => words.every(isPrintable), problem('unprintable'))
  .refine(words => !words.some(word => LIST_SEPARATOR.test(word)), problem('exclude_separator'))
  .nullish()
  .transform(words => [...new Set(words?.map(toSingleLine))].filter(word => word !== ''));

export const criteriaFields = {
  keyword: keywordSchema,
  excludeWords: excludeWordsSchema,
  priceMin: priceSchema,
  priceMax: priceSchema,
  conditions: z
    .array(itemConditionSchema)
    .max(MAX_ENUM_LIST_LENGTH)
    .nullish()
    .transform(inOrderOf(ITEM_CONDITIONS)),
  category: optional(categorySchema, null),
  marketplaces: z
    .array(marketplaceIdSchema, problem('marketplace_required'))
    .min(1, problem('marketplace_required'))
    .max(MAX_ENUM_LIST_LENGTH)
    .transform(inOrderOf(MARKETPLACE_IDS)),
};

/** Runs a rule as soon as its own fields are valid, so that a form shows every error at once. */
const whenValid =
  (...fields: (keyof Criteria)[]) =>
  ({issues}: z.core.ParsePayload) =>
    issues.every(({path}) => path?.length && !fields.some(field => field === path[0]));

/** The rules that span two fields. Add them to a schema with `.check(...criteriaChecks)`. */
export const criteriaChecks = [
  z.refine<Pick<Criteria, 'priceMin' | 'priceMax'>>(
    ({priceMin, priceMax}) => priceMin === null || priceMax === null || priceMin <= priceMax,
    {path: ['priceMax'], error: problem('price_order'), when: whenValid('priceMin', 'priceMax')},
  ),
  z.refine<Pick<Criteria, 'keyword' | 'excludeWords'>>(
    ({keyword, excludeWords}) => {
      const asTitle = fold(keyword);
      return !compileTerms(excludeWords).some(phrase => containsTerm(asTitle, phrase));
    },
    {
      path: ['excludeWords'],
      error: problem('exclude_defeats_keyword'),
      when: whenValid('keyword', 'excludeWords'),
    },
  ),
] as const;

const draftFields = {
  ...criteriaFields,
  auctionEndAlert: optional(z.boolean(), false),
  auctionMaxPrice: priceSchema,
  active: optional(z.boolean(), true),
};

/** What a person edits. The editor, the console, the import and the API all validate with it. */
export const conditionDraftSchema = z.object(draftFields).check(...criteriaChecks);
export type ConditionDraft = z.output<typeof conditionDraftSchema>;

/** The initial values of a new condition. It is invalid until it has a keyword. */
export const BLANK_DRAFT: ConditionDraft = {
  keyword: '',
  excludeWords: [],
  priceMin: null,
  priceMax: null,
  conditions: [],
  category: null,
  marketplaces: [...MARKETPLACE_IDS],
  auctionEndAlert: false,
  auctionMaxPrice: null,
  active: true,
};

export const conditionIdSchema = z.guid().toLowerCase();

/** The version last seen. 0 creates. */
export const versionSchema = z.int32().min(0);

export const conditionWriteSchema = z
  .object({...draftFields, version: versionSchema})
  .check(...criteriaChecks);

/** Checks types only, so a validation rule that is tightened later cannot reject a stored draft. */
export const storedDraftSchema = z.object({
  keyword: z.string(),
  excludeWords: z.array(z.string()),
  priceMin: z.int().nullable(),
  priceMax: z.int().nullable(),
  conditions: z.array(itemConditionSchema),
  category: categorySchema.nullable(),
  marketplaces: z.array(marketplaceIdSchema),
  auctionEndAlert: z.boolean(),
  auctionMaxPrice: z.int().nullable(),
  active: z.boolean(),
});

export const conditionSchema = z.object({
  id: z.guid(),
  accountId: z.guid(),
  ...storedDraftSchema.shape,
  lastMatchAt: isoTimeSchema.nullable(),
  createdAt: isoTimeSchema,
  updatedAt: isoTimeSchema,
  version: z.int(),
});
export type Condition = z.infer<typeof conditionSchema>;

export const criteriaOf = <Source extends Criteria>(
  source: Source,
): Pick<Source, keyof Criteria> => ({
  keyword: source.keyword,
  excludeWords: source.excludeWords,
  priceMin: source.priceMin,
  priceMax: source.priceMax,
  conditions: source.conditions,
  category: source.category,
  marketplaces: source.marketplaces,
});

export const draftOf = (source: ConditionDraft): ConditionDraft => ({
  ...criteriaOf(source),
  auctionEndAlert: source.auctionEndAlert,
  auctionMaxPrice: source.auctionMaxPrice,
  active: source.active,
});

/** Equal for criteria that ask for the same items, however they are spelled. */
export function criteriaKey(criteria: Criteria): string {
  const folded = (phrases: readonly string[]) =>
    [...new Set(compileTerms(phrases).map(term => term.text))].sort();
  return JSON.stringify({
    ...criteriaOf(criteria),
    keyword: folded(splitKeyword(criteria.keyword)),
    excludeWords: folded(criteria.excludeWords),
    conditions: [...criteria.conditions].sort(),
    marketplaces: [...criteria.marketplaces].sort(),
  });
}
