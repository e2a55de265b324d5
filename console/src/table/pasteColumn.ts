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

const refuse = (text: string) => notify({topic: 'edit', tone: 'error', text});

/** A column of prices, copied from a spreadsheet, fills the cells from the cursor down. */
export function pasteColumn(event: ClipboardEvent, {rows, index, column}: Place) {
  const text = event.clipboardData.getData('text');
  const lines = text.trimEnd().split(/\r\n?|\n/);
  if (!isPrice(column) || lines.length < 2 || text.includes('\t')) {
    return;
  }
  event.preventDefault();
  const changes: Change[] = [];
  for (const [offset, line] of lines.entries()) {
    const row = rows[index + offset];
    if (!row) {
      return refuse(t('table.pasteTooLong'));
    }
    const {data: draft, error} = conditionDraftSchema.safeParse({
      ...row,
      ...fromTyped(line, column),
    });
    if (!draft) {
      const cause = describeProblem(error.issues[0]!.message, currentLanguage());
      return refuse(t('table.pasteInvalid', {keyword: row.keyword, cause}));
    }
    changes.push(revision(row, draft));
  }
  stopEditing();
  makeEdit(changes, 'repriced');
}
