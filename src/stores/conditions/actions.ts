import {conditionDraftSchema, draftOf, type ConditionDraft} from '@hayamimi/core';
import {reportError} from '../../services/registry';
import {isOffline} from '../connection';
import {isSameData} from '../keepUnchanged';
import {exceptFor, useEditQueue, type Refusal} from './editQueue';
import {showLimitPrompt} from './limitPrompt';
import {sendEdits} from './sync';
import {findCondition, isAtActiveLimit, type ConditionView} from './view';

/** A UUID. It has to be unique but not secret, and Hermes has no `crypto`. */
export const newConditionId = (): string =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );

function versionFor(id: string, seen: ConditionView | undefined): number {
  const queued = useEditQueue.getState().edits.find(edit => edit.conditionId === id);
  const current = findCondition(id);
  // The user's own earlier edit may have landed since they looked, which is no conflict.
  const isUnchanged = seen && current && isSameData(draftOf(seen), draftOf(current));
  return (queued ?? (isUnchanged ? current : seen))?.version ?? 0;
}

function enqueue(
  conditionId: string,
  seen: ConditionView | undefined,
  after: ConditionDraft | null,
) {
  const edit = {
    conditionId,
    before: seen ? draftOf(seen) : null,
    after: after && draftOf(after),
    version: versionFor(conditionId, seen),
    waiting: isOffline(),
  };
  if (!isSameData(edit.before, edit.after)) {
    useEditQueue.setState(({edits}) => ({edits: [...edits, edit]}));
    sendEdits().catch(reportError);
  }
}

/**
 * Saves on the phone at once, and on the server as soon as it can. `seen` is the condition as the
 * user began editing it. Returns false when the active limit kept it paused.
 */
export function saveCondition(
  id: string,
  draft: ConditionDraft,
  seen = findCondition(id),
): boolean {
  const overLimit = draft.active && !findCondition(id)?.active && isAtActiveLimit();
  enqueue(id, seen, overLimit ? {...draft, active: false} : draft);
  if (overLimit) {
    showLimitPrompt(id);
  }
  return !overLimit;
}

export function setConditionActive(id: string, active: boolean): void {
  const condition = findCondition(id);
  if (condition) {
    saveCondition(id, {...condition, active});
  }
}

export const deleteCondition = (id: string): void => enqueue(id, findCondition(id), null);

export function dropRefusal({conditionId}: Refusal): void {
  useEditQueue.setState(({refusals}) => ({refusals: exceptFor(conditionId, refusals)}));
}

/** Puts the fields that the user changed onto the server's copy, so that both edits survive. */
export function reapplyRefusal(refusal: Refusal): void {
  const {conditionId, before, after} = refusal;
  dropRefusal(refusal);
  if (!after) {
    return deleteCondition(conditionId);
  }
  const changed = Object.entries(after).filter(
    ([field, value]) => !isSameData(before?.[field as keyof ConditionDraft], value),
  );
  const merged = {...after, ...findCondition(conditionId), ...Object.fromEntries(changed)};
  saveCondition(conditionId, conditionDraftSchema.safeParse(merged).data ?? after);
}
