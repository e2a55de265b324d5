import {BLANK_DRAFT} from '@hayamimi/core';
import {v4 as newId} from 'uuid';
import {creation, removal, revision, type Row} from '../conditions/changes';
import {makeEdit} from '../conditions/history';
import {moveCursor, useCursor} from './cursor';
import {clearFilters, selectOnly} from './view';

export function addRow() {
  const row: Row = {...BLANK_DRAFT, id: newId(), lastMatchAt: null};
  if (moveCursor({id: row.id, column: 'keyword'})) {
    clearFilters();
    useCursor.setState({editing: {row, text: '', isNew: true}});
  }
}

/** The copies start paused, since until they are edited they would only repeat the originals. */
export function duplicateRows(rows: readonly Row[]) {
  const copies = rows.map(row => creation({...row, active: false}, newId()));
  if (copies[0] && moveCursor({id: copies[0].id, column: 'keyword'})) {
    clearFilters();
    makeEdit(copies, 'duplicated');
    selectOnly(copies);
  }
}

export function deleteRows(rows: readonly Row[]) {
  makeEdit(rows.map(removal), 'deleted');
  selectOnly([]);
}

export const setActive = (rows: readonly Row[], active: boolean) =>
  makeEdit(
    rows.map(row => revision(row, {active})),
    active ? 'activated' : 'paused',
  );
