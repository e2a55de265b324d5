import {parseTypedYen, splitTypedList, type ConditionDraft} from '@hayamimi/core';

/** Left to right. Their widths are in Table.module.css. */
export const COLUMNS = [
  'select',
  'active',
  'keyword',
  'excludeWords',
  'priceMin',
  'priceMax',
  'conditions',
  'category',
  'marketplaces',
  'auctionEndAlert',
  'auctionMaxPrice',
  'lastMatchAt',
] as const;
export type Column = (typeof COLUMNS)[number];

const oneOf =
  <const Member extends Column>(members: readonly Member[]) =>
  (column: Column): column is Member =>
    members.some(member => member === column);

export const PRICE_FIELDS = ['priceMax', 'priceMin', 'auctionMaxPrice'] as const;
export type PriceField = (typeof PRICE_FIELDS)[number];
export type TypedField = 'keyword' | 'excludeWords' | PriceField;
export type ChoiceField = 'conditions' | 'category' | 'marketplaces';
export type SwitchField = 'active' | 'auctionEndAlert';

export const isPrice = oneOf(PRICE_FIELDS);
export const isTyped = oneOf<TypedField>(['keyword', 'excludeWords', ...PRICE_FIELDS]);
export const isChoice = oneOf<ChoiceField>(['conditions', 'category', 'marketplaces']);
export const isSwitch = oneOf<SwitchField>(['active', 'auctionEndAlert']);

export const toTyped = (draft: ConditionDraft, field: TypedField): string =>
  field === 'excludeWords' ? draft.excludeWords.join(', ') : String(draft[field] ?? '');

export function fromTyped(text: string, field: TypedField): Partial<ConditionDraft> {
  if (isPrice(field)) {
    return {[field]: parseTypedYen(text)};
  }
  return field === 'keyword' ? {keyword: text} : {excludeWords: splitTypedList(text)};
}
