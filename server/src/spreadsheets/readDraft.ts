import {
  conditionDraftSchema,
  CSV_COLUMNS,
  describeProblem,
  MARKETPLACE_IDS,
  parseTypedYen,
  splitTypedList,
  type ConditionDraft,
  type DraftField,
  type Language,
  type MarketplaceId,
} from '@hayamimi/core';
import {unguardText} from './textGuard';
import {categories, itemConditions, switches, type Vocabulary} from './vocabulary';
import {IMPORT_WORDING, type ImportWording} from './wording';

type ChoiceField = keyof ImportWording['kinds'];

const ROUNDED_NUMBER = /^\d(?:\.\d+)?E\+\d\d$/;
const PROBLEMS_OF_ONE_PRICE = ['price_invalid', 'price_out_of_range'];

// A line break inside a cell separates entries too.
const splitCell = (cell: string) => cell.split('\n').flatMap(splitTypedList);

/** Reads one row's cells as a condition, or gives every reason why it is not one. */
export function readDraft(
  cellOf: (field: DraftField) => string,
  marketplaces: Vocabulary<MarketplaceId>,
  language: Language,
): {draft: ConditionDraft} | {causes: string[]} {
  const words = IMPORT_WORDING[language];
  const cellCauses: string[] = [];

  function choose<Value>(field: ChoiceField, known: Vocabulary<Value>, typed: string[]): Value[] {
    const unknown = typed.filter(word => known.find(word) === undefined);
    if (unknown.length > 0) {
      cellCauses.push(words.unknownValue(words.kinds[field], unknown.join('|'), known.valid));
    }
    return typed.flatMap(word => known.find(word) ?? []);
  }
  const many = <Value>(field: ChoiceField, known: Vocabulary<Value>) =>
    choose(field, known, [...new Set(splitCell(cellOf(field)))]);
  const one = <Value>(field: ChoiceField, known: Vocabulary<Value>) =>
    choose(field, known, [cellOf(field)].filter(Boolean))[0];

  function text(field: DraftField): string {
    if (ROUNDED_NUMBER.test(cellOf(field))) {
      cellCauses.push(words.roundedNumber(cellOf(field)));
    }
    return unguardText(cellOf(field));
  }

  const markets = many('marketplaces', marketplaces);
  const parsed = conditionDraftSchema.safeParse({
    keyword: text('keyword'),
    excludeWords: splitCell(text('excludeWords')),
    priceMin: parseTypedYen(cellOf('priceMin')),
    priceMax: parseTypedYen(cellOf('priceMax')),
    conditions: many('conditions', itemConditions),
    category: one('category', categories),
    marketplaces: markets.length > 0 ? markets : MARKETPLACE_IDS,
    active: one('active', switches),
    auctionEndAlert: one('auctionEndAlert', switches),
    auctionMaxPrice: parseTypedYen(cellOf('auctionMaxPrice')),
  });
  if (parsed.success && cellCauses.length === 0) {
    return {draft: parsed.data};
  }

  const ruleCauses = (parsed.error?.issues ?? []).map(({message, path}) => {
    const field = path[0] as DraftField;
    const cause = describeProblem(message, language);
    return PROBLEMS_OF_ONE_PRICE.includes(message)
      ? words.inCell(CSV_COLUMNS[field], cellOf(field), cause)
      : cause;
  });
  return {causes: [...new Set([...ruleCauses, ...cellCauses])]};
}
