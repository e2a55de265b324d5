import {SECOND} from '@hayamimi/core';
import type {ListQuery} from '../marketplaces/source';
import type {Pass} from '../runtime/loop';
import {WHOLE_FEED} from './feeds';
import {readFeedPage} from './readFeed';
import type {Station} from './station';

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
  let headDueAt = 0;
  let prefersSweep = false;

  return async signal => {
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
