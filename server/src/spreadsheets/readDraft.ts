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
import {FORMULA_ERROR, unguardText} from './textGuard';
import {
  categories,
  isDash,
  itemConditions,
  meansAny,
  meansNoFilter,
  switches,
  type Vocabulary,
} from './vocabulary';
import {IMPORT_WORDING, type ImportWording} from './wording';

type ChoiceField = keyof ImportWording['kinds'];

const ROUNDED_NUMBER = /^\d(?:\.\d+)?E\+\d\d$/;
const SCIENTIFIC_NOTATION = /^\d\.(\d+)E\+(\d\d)$/i;
const PROBLEMS_OF_ONE_PRICE = ['price_invalid', 'price_out_of_range'];

// A line break inside a cell separates entries too.
const splitCell = (cell: string) => cell.split('\n').flatMap(splitTypedList);

// Not `active` or `markets` for a dash: blank turns them on, and a dash may mean the opposite.
const PLACEHOLDER_TESTS: Partial<Record<DraftField, (cell: string) => boolean>> = {
  excludeWords: isDash,
  priceMin: meansNoFilter,
  priceMax: meansNoFilter,
  auctionMaxPrice: meansNoFilter,
  conditions: meansNoFilter,
  category: meansNoFilter,
  marketplaces: meansAny,
};

/** Splits `A/D` or `good; like new`, at the first separator that leaves only known values. */
function splitChoices(entry: string, known: Vocabulary<unknown>): string[] {
  const candidates = [
    [entry],
    entry.split(/[/／;；・+&]/),
    entry.split(/\s+/),
    [...new Set(entry)],
  ];
  return candidates.find(parts => parts.every(part => known.find(part) !== undefined)) ?? [entry];
}

/** Accepts scientific notation only with every digit: `1.28E+04` may be a rounded 12,750. */
function parsePrice(cell: string): number | null {
  const [, decimals, exponent] = SCIENTIFIC_NOTATION.exec(cell) ?? [];
  return decimals?.length === Number(exponent) ? Number(cell) : parseTypedYen(cell);
}

/** Reads one row's cells as a condition, or gives every reason why it is not one. */
export function readDraft(
  getRawCell: (field: DraftField) => string,
  marketplaces: Vocabulary<MarketplaceId>,
  language: Language,
): {draft: ConditionDraft} | {causes: string[]} {
  const words = IMPORT_WORDING[language];
  const cellCauses: string[] = [];

  function getCell(field: DraftField): string {
    const cell = getRawCell(field);
    return PLACEHOLDER_TESTS[field]?.(cell) ? '' : cell;
  }

  function lookUpValues<Value>(
    field: ChoiceField,
    known: Vocabulary<Value>,
    typed: string[],
  ): Value[] {
    const unknown = typed.filter(word => known.find(word) === undefined);
    if (unknown.length > 0) {
      cellCauses.push(words.unknownValue(words.kinds[field], unknown.join('|'), known.valid));
    }
    return [...new Set(typed.flatMap(word => known.find(word) ?? []))];
  }

  function readChoices<Value>(field: ChoiceField, known: Vocabulary<Value>): Value[] {
    const entries = [...new Set(splitCell(getCell(field)))];
    return lookUpValues(
      field,
      known,
      entries.flatMap(entry => splitChoices(entry, known)),
    );
  }

  function readChoice<Value>(field: ChoiceField, known: Vocabulary<Value>): Value | undefined {
    return lookUpValues(field, known, [getCell(field)].filter(Boolean))[0];
  }

  function readText(field: DraftField): string {
    const cell = getCell(field);
    if (ROUNDED_NUMBER.test(cell)) {
      cellCauses.push(words.roundedNumber(cell));
    }
    if (FORMULA_ERROR.test(cell)) {
      cellCauses.push(words.formulaError(cell));
    }
    return unguardText(cell);
  }

  const markets = readChoices('marketplaces', marketplaces);
  const parsed = conditionDraftSchema.safeParse({
    keyword: readText('keyword'),
    excludeWords: splitCell(readText('excludeWords')),
    priceMin: parsePrice(getCell('priceMin')),
    priceMax: parsePrice(getCell('priceMax')),
    conditions: readChoices('conditions', itemConditions),
    category: readChoice('category', categories),
    marketplaces: markets.length > 0 ? markets : MARKETPLACE_IDS,
    active: readChoice('active', switches),
    auctionEndAlert: readChoice('auctionEndAlert', switches),
    auctionMaxPrice: parsePrice(getCell('auctionMaxPrice')),
  });
  if (parsed.success && cellCauses.length === 0) {
    return {draft: parsed.data};
  }

  const ruleCauses = (parsed.error?.issues ?? []).map(({message, path}) => {
    const field = path[0] as DraftField;
    const cause = describeProblem(message, language);
    return PROBLEMS_OF_ONE_PRICE.includes(message)
      ? words.inCell(CSV_COLUMNS[field], getCell(field), cause)
      : cause;
  });
  return {causes: [...new Set([...ruleCauses, ...cellCauses])]};
}
