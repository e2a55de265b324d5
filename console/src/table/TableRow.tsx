import {memo, type MouseEvent} from 'react';
import {useTranslation} from 'react-i18next';
import type {Row} from '../conditions/changes';
import type {DescribeField} from '../conditions/useDescribeField';
import {Cell} from './Cell';
import {COLUMNS, isChoice, isTyped, type Column} from './columns';
import {moveCursor, startEditing, useCursor} from './cursor';
import {LastMatch} from './LastMatch';
import styles from './Table.module.css';
import {useView} from './view';

export const ROW_HEIGHT = 40;

interface Props {
  row: Row;
  index: number;
  cursorColumn: Column | null;
  describe: DescribeField;
  onSelect(id: string, isRange: boolean): void;
}

export const TableRow = memo(({row, index, cursorColumn, describe, onSelect}: Props) => {
  const {t} = useTranslation();
  const isSelected = useView(view => view.selected.has(row.id));

  /** The first press moves the cursor and the second edits. A list of choices opens at once. */
  const press = (event: MouseEvent, column: Column) => {
    const hasCursor = column === cursorColumn;
    if (hasCursor && useCursor.getState().editing) {
      return;
    }
    event.preventDefault();
    const hasFocus = event.currentTarget.contains(document.activeElement);
    const opens = isChoice(column) ? !hasCursor : isTyped(column) && hasFocus;
    if (moveCursor({id: row.id, column}) && opens && event.button === 0) {
      startEditing(row, column);
    }
  };

  const contentOf = (column: Column, hasCursor: boolean) => {
    if (column === 'lastMatchAt') {
      return <LastMatch at={row.lastMatchAt} />;
    }
    const label = t('table.cell', {
      column: t(`columns.${column}`),
      keyword: row.keyword || t('table.newRow'),
    });
    if (column !== 'select') {
      return (
        <Cell
          row={row}
          field={column}
          label={label}
          text={describe(row, column)}
          hasCursor={hasCursor}
        />
      );
    }
    return (
      <span className={styles.target} onClick={event => onSelect(row.id, event.shiftKey)}>
        <input
          type="checkbox"
          aria-label={label}
          checked={isSelected}
          tabIndex={hasCursor ? 0 : -1}
          readOnly
        />
      </span>
    );
  };

  return (
    <div
      role="row"
      className={styles.row}
      style={{top: index * ROW_HEIGHT, height: ROW_HEIGHT}}
      aria-rowindex={index + 2}
      aria-selected={isSelected}
      data-active={row.active}>
      {COLUMNS.map(column => {
        const hasCursor = column === cursorColumn;
        return (
          <div
            key={column}
            role="gridcell"
            data-column={column}
            data-cursor={hasCursor || undefined}
            tabIndex={hasCursor && column === 'lastMatchAt' ? 0 : undefined}
            onMouseDown={event => press(event, column)}>
            {contentOf(column, hasCursor)}
          </div>
        );
      })}
    </div>
  );
});
