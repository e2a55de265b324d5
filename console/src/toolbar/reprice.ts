import {criteriaChecks, criteriaFields, parseTypedYen} from '@hayamimi/core';
import {z} from 'zod';
import type {Row} from '../conditions/changes';
import type {PriceField} from '../table/columns';

export const METHODS = ['set', 'raise', 'lower', 'clear'] as const;

export interface Repricing {
  field: PriceField;
  method: (typeof METHODS)[number];
  /** For raising and lowering. */
  unit: 'percent' | 'yen';
  amount: string;
}

// Only the price rules: the full draft schema is too slow for thousands of rows on each keystroke.
const {priceMin, priceMax} = criteriaFields;
const [priceOrderCheck] = criteriaChecks;
const pricesSchema = z
  .object({priceMin, priceMax, auctionMaxPrice: priceMax})
  .check(priceOrderCheck);

export const isRelative = ({method}: Repricing) => method === 'raise' || method === 'lower';

/** Null while the amount cannot be read. */
function formulaOf(repricing: Repricing): ((price: number | null) => number | null) | null {
  const {method, unit, amount} = repricing;
  if (method === 'clear') {
    return () => null;
  }
  const inPercent = isRelative(repricing) && unit === 'percent';
  const value = inPercent
    ? Number(/^(\d+(?:\.\d+)?) ?%?$/.exec(amount.normalize('NFKC').trim())?.[1])
    : parseTypedYen(amount);
  if (value === null || Number.isNaN(value)) {
    return null;
  }
  if (method === 'set') {
    return () => value;
  }
  const step = method === 'raise' ? value : -value;
  return price =>
    price === null ? null : Math.round(inPercent ? (price * (100 + step)) / 100 : price + step);
}

/** The new prices, and how many rows keep theirs because they have none or it would be invalid. */
export function planRepricing(rows: readonly Row[], repricing: Repricing) {
  const formula = formulaOf(repricing);
  if (!formula) {
    return null;
  }
  const {field} = repricing;
  const moved = rows
    .map(row => ({row, price: formula(row[field])}))
    .filter(({row, price}) => price !== row[field]);
  const repriced = moved.filter(
    ({row, price}) => pricesSchema.safeParse({...row, [field]: price}).success,
  );
  const blank = isRelative(repricing) ? rows.filter(row => row[field] === null).length : 0;
  return {repriced, blank, invalid: moved.length - repriced.length};
}
