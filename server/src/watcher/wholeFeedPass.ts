import {MARKETPLACE_IDS, SECOND} from '@hayamimi/core';
import {setTimeout as sleep} from 'node:timers/promises';
import type {ListQuery, MarketplaceInfo} from '../marketplaces/source';
import type {Pass} from '../runtime/loop';
import {WHOLE_FEED} from './feeds';
import {readFeedPage} from './readFeed';
import type {Station} from './station';

/** Offsets the marketplaces' polls, so that their responses are not all processed at once. */
function getStartDelayMs({id, pacing}: MarketplaceInfo): number {
  const periodSeconds = Math.max(pacing.pollSeconds, 1 / pacing.requestsPerSecond);
  const phase = MARKETPLACE_IDS.indexOf(id) / MARKETPLACE_IDS.length;
  return phase * Math.min(periodSeconds, 1) * SECOND;
}

/**
 * Reads the marketplace's newest listings. Where it has no such list, this reads one page of its
 * probe keyword instead, so that a fault shows even while no keyword is due.
 */
export function createWholeFeedPass(station: Station): Pass {
  const {clock, health} = station;
  const {probeKeyword, pacing} = station.marketplace;
  const query: ListQuery = probeKeyword
    ? {kind: 'search', keyword: probeKeyword, sort: 'newest'}
    : {kind: 'newest'};
  const intervalMs = (probeKeyword ? pacing.probeSeconds : pacing.pollSeconds) * SECOND;
  const feed = {keywordKey: WHOLE_FEED, query, watchedSince: probeKeyword ? Infinity : 0};
  const startDelay = sleep(getStartDelayMs(station.marketplace));
  let headDueAt = 0;
  let prefersSweep = false;

  return async signal => {
    await startDelay;
    const startedAt = clock.now();
    try {
      const request = {...feed, prefersSweep, failures: health.polls.count};
      const {head, sweep} = await readFeedPage(station, request, signal);
      if (!prefersSweep) {
        headDueAt = startedAt + intervalMs;
      }
      // A sweep gets the time between reads of the head, and at least every other request.
      prefersSweep = !head && sweep !== null && (!prefersSweep || clock.now() < headDueAt);
      return head || sweep ? 0 : headDueAt - clock.now();
    } catch (error) {
      prefersSweep = false;
      return Math.max(health.polls.extend(error), probeKeyword ? intervalMs : 0);
    }
  };
}
