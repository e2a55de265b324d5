import {DAY, SECOND} from '@hayamimi/core';
import type {Context} from '../context';
import {dateOn} from '../runtime/clock';
import {withDeadline} from '../runtime/deadline';
import type {Pass} from '../runtime/loop';
import {refreshPrices} from './priceStats';

const CONDITIONS_A_PASS = 500;
const GATHER_TIME_LIMIT_MS = 60 * SECOND;
const REFRESH_AFTER_MS = DAY;

/** Walks round Pro accounts' conditions, keeping a going price ready for their alerts. */
export function createGoingPricePass(context: Context): Pass {
  const {db, clock} = context;
  let after = 0;

  return async stopping => {
    const conditions = await db
      .selectFrom('conditions')
      .select(['position', 'keyword', 'excludeWords', 'conditions', 'category'])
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
      .where('position', '>', after)
      .orderBy('position')
      .limit(CONDITIONS_A_PASS)
      .execute();

    const subject = conditions.find(({needsPrice}) => needsPrice);
    after = (subject ?? conditions[CONDITIONS_A_PASS - 1])?.position ?? 0;
    if (!subject) {
      return SECOND;
    }
    await withDeadline(stopping, GATHER_TIME_LIMIT_MS, signal =>
      refreshPrices(context, subject, {purpose: 'spare', signal}),
    );
    return 0;
  };
}
