import {defaultRangeExtractor, useVirtualizer, type Range} from '@tanstack/react-virtual';
import {useCallback, useLayoutEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Row} from '../conditions/changes';
import {useDescribeField} from '../conditions/useDescribeField';
import {HeaderRow} from './HeaderRow';
import {handleKey} from './keyboard';
import {pasteColumn} from './pasteColumn';
import styles from './Table.module.css';
import {ROW_HEIGHT, TableRow} from './TableRow';
import {useCursorFocus, usePlace} from './usePlace';
import {toggleSelected, useView} from './view';

interface Props {
  rows: readonly Row[];
  /** Shown under the header when there are no rows. */
  whenEmpty: ReactNode;
}

export const Table = ({rows, whenEmpty}: Props) => {
  const {t} = useTranslation();
  const describe = useDescribeField();
  const scroller = useRef<HTMLDivElement>(null);
  const place = usePlace(rows);
  const filters = useView(view => view.filters);
  const sort = useView(view => view.sort);

  useLayoutEffect(() => {
    scroller.current!.scrollTop = 0;
  }, [filters, sort]);
  useCursorFocus(scroller, place);

  // The cursor's row is drawn even out of sight, so that it keeps the focus and any typed text.
  const rangeExtractor = useCallback(
    (range: Range) =>
      [...new Set([...defaultRangeExtractor(range), place.index])].sort((a, b) => a - b),
    [place.index],
  );
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scroller.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 6,
    rangeExtractor,
  });

  // Through a ref, so that a change to one row does not give every row a new callback.
  const latestRows = useRef(rows);
  useLayoutEffect(() => {
    latestRows.current = rows;
  });
  const select = useCallback(
    (id: string, isRange: boolean) => toggleSelected(latestRows.current, id, isRange),
    [],
  );

  return (
    <div ref={scroller} className={styles.scroller}>
      <div
        role="grid"
        className={styles.table}
        aria-label={t('conditions.title')}
        aria-rowcount={rows.length + 1}
        aria-multiselectable>
        <HeaderRow rows={rows} />
        {rows.length > 0 && (
          <div
            role="rowgroup"
            className={styles.body}
            style={{height: virtualizer.getTotalSize()}}
            onKeyDownCapture={event => handleKey(event, place)}
            onPaste={event => pasteColumn(event, place)}>
            {virtualizer.getVirtualItems().map(({index}) => (
              <TableRow
                key={rows[index]!.id}
                row={rows[index]!}
                index={index}
                cursorColumn={index === place.index ? place.column : null}
                describe={describe}
                onSelect={select}
              />
            ))}
          </div>
        )}
      </div>
      {rows.length === 0 && whenEmpty}
    </div>
  );
};
