import {replaceEqualDeep} from '@tanstack/react-query';
import {shallow} from 'zustand/shallow';

export const isSameData = (a: unknown, b: unknown): boolean => replaceEqualDeep(a, b) === a;

/** `next`, but with the very objects of `previous` for unchanged rows, so that those do not redraw. */
export function keepUnchanged<Row extends {id: string}>(
  previous: Row[] | null,
  next: Row[],
): Row[] {
  const known = new Map(previous?.map(row => [row.id, row]));
  const rows = next.map(row => replaceEqualDeep(known.get(row.id), row));
  return previous && shallow(previous, rows) ? previous : rows;
}
