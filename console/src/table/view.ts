import {create} from 'zustand';
import type {Row} from '../conditions/changes';
import {useConditions} from '../conditions/store';
import type {DescribeField} from '../conditions/useDescribeField';
import {sortedIds, type Filters, type Sort} from './arrange';

const NO_FILTERS: Filters = {query: '', status: 'all', marketplace: null};

interface View {
  filters: Filters;
  /** Rows edited under the current filters. They stay visible even if they no longer match. */
  pinnedIds: ReadonlySet<string>;
  sort: Sort | null;
  /** The order at the moment of sorting, so that an edit does not move its row. */
  sorted: readonly string[];
  selected: ReadonlySet<string>;
  /** Where a range selected with Shift starts. */
  anchorId: string | null;
}

export const useView = create<View>(() => ({
  filters: NO_FILTERS,
  pinnedIds: new Set(),
  sort: null,
  sorted: [],
  selected: new Set(),
  anchorId: null,
}));

export const setFilters = (change: Partial<Filters>) =>
  useView.setState(({filters}) => ({
    filters: {...filters, ...change},
    pinnedIds: new Set(),
    selected: new Set(),
  }));

export const clearFilters = () => setFilters(NO_FILTERS);

export const pinRow = (id: string) =>
  useView.setState(({pinnedIds}) => ({pinnedIds: new Set(pinnedIds).add(id)}));

/** Ascending, then descending, then back to the order of creation. */
export function cycleSort(column: Sort['column'], describe: DescribeField) {
  const previous = useView.getState().sort;
  const isRepeat = previous?.column === column;
  if (isRepeat && previous.direction === 'descending') {
    useView.setState({sort: null, sorted: []});
    return;
  }
  const sort: Sort = {column, direction: isRepeat ? 'descending' : 'ascending'};
  const rows = [...useConditions.getState().rows.values()];
  useView.setState({sort, sorted: sortedIds(rows, sort, describe)});
}

export const selectOnly = (rows: readonly Pick<Row, 'id'>[]) =>
  useView.setState({selected: new Set(rows.map(({id}) => id)), anchorId: null});

/** The ids from one row to another, in either direction. Without the first, just the second. */
export function idsBetween(rows: readonly Row[], fromId: string | null, toId: string): string[] {
  const ids = rows.map(({id}) => id);
  const ends = [ids.indexOf(fromId ?? toId), ids.indexOf(toId)].filter(index => index >= 0);
  return ids.slice(Math.min(...ends), Math.max(...ends) + 1);
}

export function toggleSelected(rows: readonly Row[], id: string, isRange: boolean) {
  const {selected, anchorId} = useView.getState();
  const next = new Set(selected);
  for (const other of idsBetween(rows, isRange ? anchorId : id, id)) {
    next[selected.has(id) ? 'delete' : 'add'](other);
  }
  useView.setState({selected: next, anchorId: id});
}
