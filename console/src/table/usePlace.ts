import {useLayoutEffect, useMemo, useState, type RefObject} from 'react';
import type {Row} from '../conditions/changes';
import {useCursor} from './cursor';
import type {Place} from './keyboard';

/** Where the cursor is. When its row is deleted or filtered out, the next row takes it. */
export function usePlace(rows: readonly Row[]): Place {
  const cursor = useCursor(state => state.cursor);
  const found = useMemo(() => rows.findIndex(({id}) => id === cursor?.id), [rows, cursor]);
  const [lastFound, setLastFound] = useState(0);
  if (found >= 0 && found !== lastFound) {
    setLastFound(found);
  }
  const index = found >= 0 ? found : Math.min(lastFound, rows.length - 1);
  return {rows, index, column: cursor?.column ?? 'keyword'};
}

function focusCursor(table: HTMLElement | null) {
  const cell = table?.querySelector<HTMLElement>('[data-cursor]');
  (cell?.querySelector<HTMLElement>('input, button') ?? cell)?.focus({preventScroll: true});
  return cell;
}

/** Keeps the keyboard focus on the cursor's cell, and that cell in view. */
export function useCursorFocus(table: RefObject<HTMLElement | null>, {rows, index}: Place) {
  const cursor = useCursor(state => state.cursor);
  const rowId = rows[index]?.id;

  useLayoutEffect(() => {
    if (cursor) {
      focusCursor(table.current)?.scrollIntoView({block: 'nearest', inline: 'nearest'});
    }
  }, [table, cursor]);

  useLayoutEffect(() => {
    // The focus fell off a row that has gone.
    if (useCursor.getState().cursor && document.activeElement === document.body) {
      focusCursor(table.current);
    }
  }, [table, rowId]);
}
