import {fold, type Condition, type ConditionDraft, type DraftField} from '@hayamimi/core';
import type {Sheet, SheetRow} from './readSheet';

type KeyOf = (draft: ConditionDraft) => string;

const valuesOf =
  (fields: DraftField[]): KeyOf =>
  draft =>
    JSON.stringify(fields.map(field => draft[field]));

export const foldedKeyword: KeyOf = ({keyword}) => fold(keyword).text;

/** Finds the stored condition that each row stands for. A row without one is new. */
export function pairRows({rows, fields}: Sheet, stored: readonly Condition[]) {
  const pairs = new Map<SheetRow, Condition>();
  const unpaired = new Set(stored);

  /** The remaining conditions that share a key, each lot with the remaining rows of that key. */
  function remainingBy(keyOf: KeyOf) {
    const lots = new Map<string, {rows: SheetRow[]; conditions: Condition[]}>();
    for (const condition of unpaired) {
      const key = keyOf(condition);
      const lot = lots.get(key) ?? {rows: [], conditions: []};
      lot.conditions.push(condition);
      lots.set(key, lot);
    }
    for (const row of rows.filter(candidate => !pairs.has(candidate))) {
      lots.get(keyOf(row.draft))?.rows.push(row);
    }
    return [...lots.values()];
  }

  function pairInOrder(lot: {rows: SheetRow[]; conditions: Condition[]}) {
    lot.conditions.slice(0, lot.rows.length).forEach((condition, index) => {
      pairs.set(lot.rows[index]!, condition);
      unpaired.delete(condition);
    });
  }

  for (const lot of remainingBy(valuesOf(fields))) {
    // However often a stored condition is repeated in the sheet, none of the repeats is new.
    lot.rows.forEach(row => pairs.set(row, lot.conditions[0]!));
    pairInOrder(lot);
  }

  // Without this, rows that the limit left inactive could be doubled by importing the file again.
  remainingBy(valuesOf(fields.filter(field => field !== 'active'))).forEach(pairInOrder);

  for (const keyOf of [valuesOf(['keyword']), foldedKeyword]) {
    remainingBy(keyOf)
      .filter(lot => lot.rows.length === 1 && lot.conditions.length === 1)
      .forEach(pairInOrder);
  }
  return pairs;
}
