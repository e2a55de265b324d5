import {conditionDraftSchema, describeProblem, type ApiError} from '@hayamimi/core';
import {t} from 'i18next';
import {v4 as newId} from 'uuid';
import {currentLanguage} from '../i18n';
import {describeError} from '../i18n/describeError';
import {notify} from '../stores/notices';
import {rebase} from './changes';
import {makeEdit} from './history';
import {useConditions, type Edit} from './store';

function reapply(edit: Edit) {
  const {rows} = useConditions.getState();
  const changes = edit.map(change => rebase(change, rows.get(change.id)));
  const [issue] = changes.flatMap(
    ({after}) => (after && conditionDraftSchema.safeParse(after).error?.issues) ?? [],
  );
  if (issue) {
    const cause = describeProblem(issue.message, currentLanguage());
    offerAgain(edit, t('edits.notSaved', {cause}), t('tryAgain'));
  } else {
    makeEdit(changes);
  }
}

const offerAgain = (edit: Edit, text: string, label: string) =>
  notify({topic: newId(), tone: 'error', text, action: {label, run: () => reapply(edit)}});

/** Takes an edit that never happened out of the history. */
export const forget = (edit: Edit) =>
  useConditions.setState(({undoable, redoable}) => ({
    undoable: undoable.filter(other => other !== edit),
    redoable: redoable.filter(other => other !== edit),
  }));

export function reportConflict(conflicts: Edit) {
  const {id, before, after} = conflicts[0]!;
  const fate = useConditions.getState().stored?.has(id) ? 'changedElsewhere' : 'deletedElsewhere';
  const text =
    conflicts.length === 1
      ? t(`edits.${fate}`, {keyword: (before ?? after)?.keyword})
      : t('edits.manyChangedElsewhere', {total: conflicts.length});
  offerAgain(conflicts, text, t('edits.reapply'));
}

export const reportRefusal = (edit: Edit, error: ApiError) =>
  offerAgain(edit, t('edits.notSaved', {cause: describeError(error)}), t('tryAgain'));
