import {useMemo} from 'react';
import type {Row} from '../conditions/changes';
import {useConditions} from '../conditions/store';
import {compileFilters} from './arrange';
import {useCursor} from './cursor';
import {useView} from './view';

/** The rows that pass the filters, in order. The one being edited stays, whatever happens to it. */
export function useVisibleRows(): Row[] {
  const rows = useConditions(state => state.rows);
  const order = useConditions(state => state.order);
  const filters = useView(view => view.filters);
  const pinnedIds = useView(view => view.pinnedIds);
  const sorted = useView(view => view.sorted);
  const edited = useCursor(({editing}) => editing?.row);

  return useMemo(() => {
    const matchesFilters = compileFilters(filters);
    const ids = new Set([...sorted, ...order, ...(edited ? [edited.id] : [])]);
    return [...ids].flatMap(id => {
      const row = rows.get(id);
      if (id === edited?.id) {
        return row ?? edited;
      }
      return row && (pinnedIds.has(id) || matchesFilters(row)) ? row : [];
    });
  }, [rows, order, filters, pinnedIds, sorted, edited]);
}
