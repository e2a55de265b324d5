import {mdiArrowDown, mdiArrowUp} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../components/Icon';
import type {Row} from '../conditions/changes';
import {useDescribeField} from '../conditions/useDescribeField';
import {COLUMNS} from './columns';
import styles from './Table.module.css';
import {cycleSort, selectOnly, useView} from './view';

const ARROWS = {ascending: mdiArrowUp, descending: mdiArrowDown};

export const HeaderRow = memo(({rows}: {rows: readonly Row[]}) => {
  const {t} = useTranslation();
  const describe = useDescribeField();
  const {sort, selected} = useView();
  const count = rows.filter(({id}) => selected.has(id)).length;
  const hasAll = count > 0 && count === rows.length;

  return (
    <div role="row" className={styles.header} aria-rowindex={1}>
      <div role="columnheader" data-column="select">
        <label className={styles.target}>
          <input
            type="checkbox"
            ref={box => {
              if (box) {
                box.indeterminate = count > 0 && !hasAll;
              }
            }}
            aria-label={t('table.selectAll')}
            checked={hasAll}
            disabled={rows.length === 0}
            onChange={() => selectOnly(hasAll ? [] : rows)}
          />
        </label>
      </div>
      {COLUMNS.filter(column => column !== 'select').map(column => {
        const direction = sort?.column === column ? sort.direction : undefined;
        return (
          <div key={column} role="columnheader" data-column={column} aria-sort={direction}>
            <button
              type="button"
              title={t(`columnHints.${column}`)}
              onClick={() => cycleSort(column, describe)}>
              <span>{t(`columns.${column}`)}</span>
              {direction && <Icon path={ARROWS[direction]} size={14} />}
            </button>
          </div>
        );
      })}
    </div>
  );
});
