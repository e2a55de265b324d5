import type {KeyboardEvent} from 'react';
import type {Row} from '../conditions/changes';
import {COLUMNS, isChoice, isSwitch, isTyped, type Column} from './columns';
import {finishEditing, moveCursor, saveCell, startEditing, stopEditing, useCursor} from './cursor';
import {deleteRows, duplicateRows} from './rowActions';
import {idsBetween, selectOnly, toggleSelected, useView} from './view';

/** The visible rows, and the cursor's place among them. */
export interface Place {
  rows: readonly Row[];
  index: number;
  column: Column;
}

type Step = [rows: number, columns: number];
type Keys = Record<string, (() => unknown) | undefined>;

const PAGE = 10;
const STEPS: Record<string, Step> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  Tab: [0, 1],
  'Shift+Tab': [0, -1],
};
const STEPS_WHILE_TYPING: typeof STEPS = {...STEPS, Enter: [1, 0], 'Shift+Enter': [-1, 0]};
const STEPS_AT_REST: typeof STEPS = {
  ...STEPS,
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-PAGE, 0],
  PageDown: [PAGE, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
  'Mod+ArrowUp': [-Infinity, 0],
  'Mod+ArrowDown': [Infinity, 0],
  'Mod+Home': [-Infinity, -Infinity],
  'Mod+End': [Infinity, Infinity],
};

// Safari ends the composition before it reports the Enter that confirmed it, with this code.
const COMPOSING_KEY_CODE = 229;

type KeyPress = Pick<KeyboardEvent, 'key' | 'ctrlKey' | 'metaKey' | 'altKey' | 'shiftKey'>;

/** As `Mod+Shift+z`, where Mod is Ctrl or ⌘. */
export const chordOf = ({key, ctrlKey, metaKey, altKey, shiftKey}: KeyPress): string =>
  [(ctrlKey || metaKey) && 'Mod', altKey && 'Alt', shiftKey && 'Shift']
    .concat(key.length === 1 ? key.toLowerCase().replace(' ', 'Space') : key)
    .filter(Boolean)
    .join('+');

const nearest = <Value>(values: readonly Value[], index: number) =>
  values[Math.max(0, Math.min(values.length - 1, index))]!;

const stepFrom = ({rows, index, column}: Place, [down, across]: Step) => ({
  id: nearest(rows, index + down).id,
  column: nearest(COLUMNS, COLUMNS.indexOf(column) + across),
});

function extendSelection(place: Place, down: number) {
  const {selected, anchorId: lastAnchor} = useView.getState();
  const {id} = place.rows[place.index]!;
  const anchorId = (selected.has(id) && lastAnchor) || id;
  const to = stepFrom(place, [down, 0]);
  useView.setState({anchorId, selected: new Set(idsBetween(place.rows, anchorId, to.id))});
  moveCursor(to);
}

function cellKeys(row: Row, column: Column): Keys {
  const edit = () => startEditing(row, column);
  if (isTyped(column)) {
    const clear = () => {
      startEditing(row, column, '');
      finishEditing();
    };
    return {Enter: edit, F2: edit, Space: edit, Delete: clear};
  }
  if (isChoice(column)) {
    const clear = () => saveCell(row, {[column]: null}) || edit();
    return {Enter: edit, F2: edit, Space: edit, Delete: clear, Backspace: clear};
  }
  return isSwitch(column) ? {Enter: () => saveCell(row, {[column]: !row[column]})} : {};
}

function keysAtRest(place: Place): Keys {
  const {rows, index, column} = place;
  const row = rows[index]!;
  const {selected} = useView.getState();
  const chosen = () => (selected.has(row.id) ? rows.filter(({id}) => selected.has(id)) : [row]);
  const toggleRow = () => toggleSelected(rows, row.id, false);
  const remove = () => deleteRows(chosen());
  return {
    ...(column === 'select' ? {Enter: toggleRow, Delete: remove} : cellKeys(row, column)),
    Escape: () => selectOnly([]),
    'Shift+Space': toggleRow,
    'Shift+ArrowUp': () => extendSelection(place, -1),
    'Shift+ArrowDown': () => extendSelection(place, 1),
    'Mod+a': () => selectOnly(rows),
    'Mod+d': () => duplicateRows(chosen()),
    'Mod+Backspace': remove,
  };
}

function actionFor(chord: string, place: Place) {
  const isEditing = useCursor.getState().editing !== null;
  if (isEditing && !isTyped(place.column)) {
    return undefined;
  }
  const step = (isEditing ? STEPS_WHILE_TYPING : STEPS_AT_REST)[chord];
  if (step) {
    const to = stepFrom(place, step);
    const leavesTable = chord.endsWith('Tab') && to.column === place.column;
    return leavesTable ? undefined : () => moveCursor(to);
  }
  const keys: Keys = isEditing ? {Escape: stopEditing} : keysAtRest(place);
  return keys[chord];
}

/** Keys that an input method or an open menu is using are left to it. */
export function handleKey(event: KeyboardEvent, place: Place) {
  const isComposing = event.nativeEvent.isComposing || event.keyCode === COMPOSING_KEY_CODE;
  const action = isComposing ? undefined : actionFor(chordOf(event), place);
  if (action) {
    event.preventDefault();
    action();
  }
}
