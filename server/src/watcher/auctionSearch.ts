import {keywordKey, MINUTE, SECOND} from '@hayamimi/core';
import {orSkip, pagesOf} from '../marketplaces/marketplace';
import {backoffMs} from '../runtime/backoff';
import {startLoop, stopTogether, type Stoppable} from '../runtime/loop';
import {ingest} from './ingest';
import type {Station} from './station';
import type {WatchedCondition} from './watchedCondition';

const ROUND_MS = 30 * MINUTE;
const IDLE_MS = 200;

/** Keywords by their keys, in the order they were added. */
type Keywords = Map<string, string>;

/**
 * Finds auctions that were listed before their condition: on activation, on edit, and in rounds.
 * Once found, an auction is tracked by its item check.
 */
export function startAuctionSearch(station: Station): Stoppable {
  const {clock, marketplace, conditions} = station;
  const edited: Keywords = new Map();
  const round: Keywords = new Map();
  const hunters = new Set<WatchedCondition>();
  const add = (keywords: Keywords, keyword: string) => keywords.set(keywordKey(keyword), keyword);

  const following = conditions.follow((before, after) => {
    if (before) {
      hunters.delete(before);
    }
    if (after?.auctionEndAlert && after.marketplaces.includes(marketplace.id)) {
      hunters.add(after);
      add(edited, after.keyword);
    }
  });
  // The first round covers those, and a condition saved during it should not wait for its end.
  edited.clear();

  let roundDueAt = 0;
  let failures = 0;
  const loop = startLoop(station, 'auction search', async signal => {
    if (clock.now() >= roundDueAt) {
      hunters.forEach(({keyword}) => add(round, keyword));
      roundDueAt = clock.now() + ROUND_MS;
    }
    const keywords = edited.size > 0 ? edited : round;
    const [next] = keywords;
    if (!next) {
      return IDLE_MS;
    }
    const [key, keyword] = next;
    keywords.delete(key);
    let isDone: true | undefined;
    try {
      isDone = await orSkip(searchAuctions(station, keyword, signal));
    } finally {
      if (!isDone) {
        round.set(key, keyword);
      }
    }
    failures = isDone ? 0 : failures + 1;
    return isDone ? 0 : backoffMs(failures, marketplace.pacing.longestBackoffSeconds * SECOND);
  });
  return stopTogether([following, loop]);
}

async function searchAuctions(
  station: Station,
  keyword: string,
  signal: AbortSignal,
): Promise<true> {
  const query = {kind: 'search', keyword, sort: 'newest'} as const;
  for await (const {listings} of pagesOf(station.marketplace, query, {
    purpose: 'backfill',
    signal,
  })) {
    const running = listings.filter(
      ({format, status}) => format === 'auction' && status === 'on_sale',
    );
    if (running.length > 0) {
      await ingest(
        station,
        running.map(listing => ({listing})),
      );
    }
  }
  return true;
}
