import {conditionDraftSchema, type ConditionDraft} from '@hayamimi/core';
import {create} from 'zustand';
import {creation, revision, type Row} from '../conditions/changes';
import {makeEdit} from '../conditions/history';
import {fromTyped, isTyped, toTyped, type Column} from './columns';
import {pinRow} from './view';

export interface Cursor {
  id: string;
  column: Column;
}

export interface Editing {
  /** The row as it was when editing began, so that a change elsewhere meanwhile is a conflict. */
  row: Row;
  /** A new row exists only here until it has a keyword. */
  isNew?: boolean;
  text: string;
  /** The key of what is wrong with the value. */
  problem?: string;
}

/** Setting `cursor`, even to the same cell, gives that cell the keyboard focus. */
export const useCursor = create<{cursor: Cursor | null; editing: Editing | null}>(() => ({
  cursor: null,
  editing: null,
}));

export function startEditing(row: Row, column: Column, text?: string) {
  const editing = {row, text: text ?? (isTyped(column) ? toTyped(row, column) : '')};
  useCursor.setState({cursor: {id: row.id, column}, editing});
}

export const stopEditing = () => useCursor.setState({editing: null});

const updateEditing = (change: Partial<Editing>) =>
  useCursor.setState(({editing}) => ({editing: editing && {...editing, ...change}}));

export const setTypedText = (text: string) => updateEditing({text, problem: undefined});

/** Saves a valid value. An invalid one gets its problem shown on the cell being edited. */
export function saveCell(row: Row, patch: Partial<ConditionDraft>, isNew = false): boolean {
  const {data: draft, error} = conditionDraftSchema.safeParse({...row, ...patch});
  updateEditing({problem: error?.issues[0]?.message});
  if (draft) {
    pinRow(row.id);
    makeEdit([isNew ? creation(draft, row.id) : revision(row, draft)]);
  }
  return draft !== undefined;
}

export function hasUncommittedText(): boolean {
  const {cursor, editing} = useCursor.getState();
  if (!cursor || !editing || !isTyped(cursor.column)) {
    return false;
  }
  return editing.text.trim() !== toTyped(editing.row, cursor.column);
}

/** Saves what was typed, if anything. False means that it is invalid and the cell stays open. */
export function finishEditing(): boolean {
  const {cursor, editing} = useCursor.getState();
  if (cursor && editing && isTyped(cursor.column)) {
    const {row, text, isNew} = editing;
    if (hasUncommittedText() && !saveCell(row, fromTyped(text, cursor.column), isNew)) {
      return false;
    }
  }
  stopEditing();
  return true;
}

/** An invalid value holds the cursor, so that nothing typed is dropped unasked. */
export function moveCursor(to: Cursor): boolean {
  const canLeave = finishEditing();
  useCursor.setState(({cursor}) => ({cursor: canLeave || !cursor ? to : {...cursor}}));
  return canLeave;
}
