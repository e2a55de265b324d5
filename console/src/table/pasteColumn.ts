import {conditionDraftSchema, describeProblem} from '@hayamimi/core';
import {t} from 'i18next';
import type {ClipboardEvent} from 'react';
import {revision, type Change} from '../conditions/changes';
import {makeEdit} from '../conditions/history';
import {currentLanguage} from '../i18n';
import {notify} from '../stores/notices';
import {fromTyped, isPrice} from './columns';
import {stopEditing} from './cursor';
import type {Place} from './keyboard';

const showPasteError = (text: string) => notify({topic: 'edit', tone: 'error', text});

/** A pasted column of prices or excluded words fills the cells from the cursor down. */
export function pasteColumn(event: ClipboardEvent, {rows, index, column}: Place) {
  const text = event.clipboardData.getData('text');
  // A spreadsheet terminates every row with a line break, so further blank lines are blank cells.
  const lines = text.replace(/\r?\n$/, '').split(/\r?\n/);
  const acceptsColumn = isPrice(column) || column === 'excludeWords';
  if (!acceptsColumn || lines.length < 2 || text.includes('\t')) {
    return;
  }
  event.preventDefault();
  const changes: Change[] = [];
  for (const [offset, line] of lines.entries()) {
    const row = rows[index + offset];
    if (!row) {
      return showPasteError(t('table.pasteTooLong'));
    }
    const {data: draft, error} = conditionDraftSchema.safeParse({
      ...row,
      ...fromTyped(line, column),
    });
    if (!draft) {
      const cause = describeProblem(error.issues[0]!.message, currentLanguage());
      return showPasteError(t('table.pasteInvalid', {keyword: row.keyword, cause}));
    }
    changes.push(revision(row, draft));
  }
  stopEditing();
  makeEdit(changes, isPrice(column) ? 'repriced' : 'pasted');
}
