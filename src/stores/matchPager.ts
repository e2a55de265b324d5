import {endpoints, type Match} from '@hayamimi/core';
import {api} from '../services/api';
import {keepUnchanged} from './keepUnchanged';
import {oneAtATime} from './oneAtATime';

/** How far a refresh reads to join up with the rows in hand, before it lets them go. */
const CATCH_UP_PAGES = 4;

export interface MatchPages {
  /** Newest first. Null until there is something to show. */
  matches: Match[] | null;
  nextCursor: string | null;
  /** The rows are one unbroken run from the server, not a cache. */
  isLive: boolean;
  error: unknown;
}

export const NO_PAGES: Omit<MatchPages, 'matches'> = {nextCursor: null, isLive: false, error: null};

interface PagesStore {
  getState(): MatchPages;
  setState(state: Partial<MatchPages>): unknown;
}

/** Keeps a store filled with the feed, or with one condition's part of it. */
export function createMatchPager(store: PagesStore, conditionId?: string) {
  const readPage = (cursor: string | null) =>
    api(endpoints.listMatches, {query: {cursor, conditionId}}).catch((error: unknown) => {
      store.setState({error});
      throw error;
    });

  async function readNewest(
    newer: Match[],
    cursor: string | null,
    pagesLeft: number,
  ): Promise<void> {
    const page = await readPage(cursor);
    const fresh = [...newer, ...page.matches];
    const held = store.getState();
    const older = (held.isLive && page.nextCursor && held.matches) || [];
    const joint = older.findIndex(match => match.id === fresh.at(-1)?.id);
    if (joint < 0 && older.length > 0 && pagesLeft > 1) {
      return readNewest(fresh, page.nextCursor, pagesLeft - 1);
    }
    const freshIds = new Set(fresh.map(match => match.id));
    const rest = joint < 0 ? [] : older.slice(joint).filter(match => !freshIds.has(match.id));
    store.setState({
      matches: keepUnchanged(held.matches, [...fresh, ...rest]),
      nextCursor: joint < 0 ? page.nextCursor : held.nextCursor,
      isLive: true,
      error: null,
    });
  }

  const refresh = oneAtATime(() => readNewest([], null, CATCH_UP_PAGES));

  return {
    /** Adds what is new on top, and keeps the pages below. */
    refresh,
    /** Starts again from the first page. */
    reload() {
      store.setState({isLive: false});
      return refresh();
    },
    loadMore: oneAtATime(async () => {
      const cursor = store.getState().nextCursor;
      if (cursor) {
        store.setState({error: null});
        const page = await readPage(cursor);
        const {matches, nextCursor} = store.getState();
        if (matches && nextCursor === cursor) {
          store.setState({...page, matches: [...matches, ...page.matches]});
        }
      }
    }),
  };
}

export type MatchPager = ReturnType<typeof createMatchPager>;
