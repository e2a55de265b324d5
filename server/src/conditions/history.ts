import {criteriaOf, type ConditionDraft} from '@hayamimi/core';
import {isEqual} from 'es-toolkit';
import {MAX_NEW_LISTING_AGE_MS} from '../watcher/newness';
import type {ConditionRow} from './queries';

const MAX_REMEMBERED_EDITS = 20;

type History = Pick<ConditionRow, 'newSince' | 'earlierCriteria'>;

/** What a save must remember, so that it neither floods with old listings nor loses new ones. */
export function historyAfterSave(
  stored: ConditionRow | undefined,
  draft: ConditionDraft,
  now: number,
): History {
  if (!stored?.active || !draft.active) {
    return {newSince: new Date(now), earlierCriteria: []};
  }
  const edits = stored.earlierCriteria.filter(({until}) => until > now - MAX_NEW_LISTING_AGE_MS);
  if (!isEqual(criteriaOf(stored), criteriaOf(draft))) {
    edits.push({...criteriaOf(stored), until: now});
  }
  // What was listed under forgotten criteria can no longer be judged, so it stops being new.
  const forgotten = edits.length > MAX_REMEMBERED_EDITS ? edits.shift() : undefined;
  return {
    newSince: forgotten ? new Date(forgotten.until) : stored.newSince,
    earlierCriteria: edits,
  };
}
