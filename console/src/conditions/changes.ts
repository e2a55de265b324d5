import {
  changedFields,
  draftOf,
  pickFields,
  type Condition,
  type ConditionBatch,
  type ConditionDraft,
} from '@hayamimi/core';

/** A condition as the table shows it, saved or not. */
export type Row = ConditionDraft & Pick<Condition, 'id' | 'lastMatchAt'>;

/** What happened to one condition. It is created when `before` is null, deleted when `after` is. */
export interface Change {
  id: string;
  before: ConditionDraft | null;
  after: ConditionDraft | null;
}

export const creation = (draft: ConditionDraft, id: string): Change => ({
  id,
  before: null,
  after: draftOf(draft),
});

export const revision = (row: Row, patch: Partial<ConditionDraft>) => ({
  id: row.id,
  before: row,
  after: draftOf({...row, ...patch}),
});

export const removal = (row: Row): Change => ({id: row.id, before: row, after: null});

export const reversal = ({id, before, after}: Change): Change => ({
  id,
  before: after,
  after: before && draftOf(before),
});

export const isSame = (a: ConditionDraft | null, b: ConditionDraft | null): boolean =>
  a && b ? changedFields(a, b).length === 0 : a === b;

export function applyChanges(stored: ReadonlyMap<string, Row>, changes: readonly Change[]) {
  const rows = new Map(stored);
  for (const {id, after} of changes) {
    if (after) {
      rows.set(id, {id, lastMatchAt: rows.get(id)?.lastMatchAt ?? null, ...after});
    } else {
      rows.delete(id);
    }
  }
  return rows;
}

/** Sorts changes into those to send, and those whose condition has since changed elsewhere. */
export function toBatch(stored: ReadonlyMap<string, Condition>, changes: readonly Change[]) {
  const batch: ConditionBatch = {save: [], remove: []};
  const conflicts: Change[] = [];
  // A change that is already stored was sent before, and only its reply was lost.
  for (const change of changes.filter(({id, after}) => !isSame(stored.get(id) ?? null, after))) {
    const {id, before, after} = change;
    const current = stored.get(id) ?? null;
    const version = current?.version ?? 0;
    if (!isSame(current, before)) {
      conflicts.push(change);
    } else if (after) {
      batch.save.push({id, version, draft: after});
    } else {
      batch.remove.push({id, version});
    }
  }
  return {batch, conflicts};
}

/** The same change, made to the condition as it is now. Fields that it did not touch are kept. */
export function rebase({id, before, after}: Change, current: Row | undefined): Change {
  return current && before && after
    ? revision(current, pickFields(after, changedFields(before, after)))
    : {id, before: current ?? null, after};
}
