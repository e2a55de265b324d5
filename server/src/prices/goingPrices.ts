import {DAY, SECOND} from '@hayamimi/core';
import {uniqBy} from 'es-toolkit';
import type {Context} from '../context';
import {dateOn} from '../runtime/clock';
import {withDeadline} from '../runtime/deadline';
import type {Pass} from '../runtime/loop';
import {refreshPrices} from './priceStats';

const SCAN_BATCH_SIZE = 500;
// A marketplace with no spare budget holds every refresh for the whole time limit.
const CONCURRENT_REFRESHES = 10;
const GATHER_TIME_LIMIT_MS = 60 * SECOND;
const REFRESH_AFTER_MS = DAY;

/** Cycles through Pro accounts' active conditions, and refreshes each stale going price. */
export function createGoingPricePass(context: Context): Pass {
  const {db, clock} = context;
  let lastPosition = 0;

  return async stopping => {
    const conditions = await db
      .selectFrom('conditions')
      .select(['position', 'priceScope', 'keyword', 'excludeWords', 'conditions', 'category'])
      .select(eb =>
        eb
          .and([
            eb('active', '=', true),
            eb(
              eb.selectFrom('accounts').select('tier').whereRef('accounts.id', '=', 'accountId'),
              '=',
              'pro',
            ),
            eb.not(
              eb.exists(
                eb
                  .selectFrom('priceStats')
                  .select('scope')
                  .whereRef('scope', '=', 'priceScope')
                  .where('computedAt', '>', dateOn(clock, -REFRESH_AFTER_MS)),
              ),
            ),
          ])
          .as('needsPrice'),
      )
      .where('position', '>', lastPosition)
      .orderBy('position')
      .limit(SCAN_BATCH_SIZE)
      .execute();

    const stale = conditions.filter(({needsPrice}) => needsPrice);
    const subjects = uniqBy(stale, ({priceScope}) => priceScope).slice(0, CONCURRENT_REFRESHES);
    lastPosition = (subjects.at(-1) ?? conditions[SCAN_BATCH_SIZE - 1])?.position ?? 0;
    if (subjects.length === 0) {
      return SECOND;
    }
    await withDeadline(stopping, GATHER_TIME_LIMIT_MS, signal =>
      Promise.all(
        subjects.map(subject => refreshPrices(context, subject, {purpose: 'spare', signal})),
      ),
    );
    return 0;
  };
}
