import type {Condition, MarketplaceStatus} from '@hayamimi/core';
import {create} from 'zustand';
import {applyChanges, type Change, type Row} from './changes';

/** What one action changed. It is sent, and undone, as a whole. */
export type Edit = readonly Change[];

export const TOPICS = ['conditions', 'marketplaces', 'account'] as const;
export type Topic = (typeof TOPICS)[number];

interface ConditionsState {
  /** The server's copy. Null until it has been read. */
  stored: ReadonlyMap<string, Condition> | null;
  /** Edits that the server has not confirmed, oldest first. */
  pending: readonly Edit[];
  /** `stored` with `pending` laid over it. */
  rows: ReadonlyMap<string, Row>;
  /** Every id in the order first seen, so that a row returns to its place when it is restored. */
  order: ReadonlySet<string>;
  activeCount: number;
  marketplaces: readonly MarketplaceStatus[];
  undoable: readonly Edit[];
  redoable: readonly Edit[];
  /** When the server last confirmed a write from this tab. */
  lastWriteAtMs: number;
  /** What has to be read again. */
  stale: readonly Topic[];
  /** Why the last exchange with the server failed, if it did. */
  trouble: unknown;
}

export const useConditions = create<ConditionsState>(() => ({
  stored: null,
  pending: [],
  rows: new Map(),
  order: new Set(),
  activeCount: 0,
  marketplaces: [],
  undoable: [],
  redoable: [],
  lastWriteAtMs: 0,
  stale: ['conditions', 'marketplaces'],
  trouble: null,
}));

/** Sets either source of `rows`, and works them out again. */
export function setSources(sources: Partial<Pick<ConditionsState, 'stored' | 'pending'>>) {
  const {stored, pending, order} = {...useConditions.getState(), ...sources};
  const rows = applyChanges(stored ?? new Map(), pending.flat());
  const activeCount = [...rows.values()].filter(row => row.active).length;
  useConditions.setState({
    stored,
    pending,
    rows,
    activeCount,
    order: new Set([...order, ...rows.keys()]),
  });
}

export const markStale = (...topics: Topic[]) =>
  useConditions.setState(({stale}) => ({stale: [...new Set([...stale, ...topics])]}));

/** Waits for the pending edits, for work that must include them. Fails if they cannot be sent. */
export const untilSaved = () =>
  new Promise<void>((resolve, reject) => {
    const check = ({pending, trouble}: ConditionsState) => {
      if (pending.length === 0 || trouble) {
        unsubscribe();
        return pending.length === 0 ? resolve() : reject(trouble);
      }
    };
    const unsubscribe = useConditions.subscribe(check);
    check(useConditions.getState());
  });
