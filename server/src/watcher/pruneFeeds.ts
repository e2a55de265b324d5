import {DAY, HOUR} from '@hayamimi/core';
import {isAnyOf} from '../db/bulk';
import {dateOn} from '../runtime/clock';
import {WHOLE_FEED} from './feeds';
import type {KeywordSchedule} from './keywordSchedule';
import {MAX_NEW_LISTING_AGE_MS} from './newness';
import type {Station} from './station';

const FEED_RETENTION_MS = MAX_NEW_LISTING_AGE_MS + DAY;
const PRUNE_INTERVAL_MS = HOUR;

/** Deletes stale feeds that are not in `schedule`. A watched feed keeps its position in an outage. */
export async function pruneUnwatchedFeeds(
  {db, clock, marketplace}: Station,
  schedule: KeywordSchedule,
): Promise<number> {
  const staleFeeds = await db
    .selectFrom('feeds')
    .select(['id', 'keywordKey'])
    .where('marketplace', '=', marketplace.id)
    .where('keywordKey', '<>', WHOLE_FEED)
    .where('readAt', '<', dateOn(clock, -FEED_RETENTION_MS))
    .execute();
  const unwatchedIds = staleFeeds
    .filter(({keywordKey}) => !schedule.hasKeyword(keywordKey))
    .map(({id}) => id);
  await db.deleteFrom('feeds').where(isAnyOf('id', unwatchedIds)).execute();
  return PRUNE_INTERVAL_MS;
}
