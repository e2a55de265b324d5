import {ApiError, type Match} from '@hayamimi/core';
import {sql, type SqlBool} from 'kysely';
import type {Context} from '../context';
import {toItem} from '../items/items';
import {toIso} from '../runtime/clock';
import {MATCH_OF_ALERT, matchedConditions, percentBelowGoing} from './matchedConditions';

const PAGE_SIZE = 50;

function parseCursor(cursor: string) {
  const [, ms, position] = /^(\d{1,14})-(\d{1,15})$/.exec(cursor) ?? [];
  if (!position) {
    throw new ApiError('invalid', 'cursor: Use the nextCursor of the page before.');
  }
  return sql`(${new Date(Number(ms))}, ${position})`;
}

/** A page of what the account may see by now, the latest to become visible first. */
export async function readFeed(
  {db, clock}: Context,
  accountId: string,
  {cursor, conditionId}: {cursor?: string | null; conditionId?: string | null},
): Promise<{matches: Match[]; nextCursor: string | null}> {
  const now = clock.now();
  // Each has the index for its own list.
  const listed = conditionId ? 'matches' : 'alerts';
  const shownAt = sql.ref<Date>(`${listed}.scheduledFor`);
  const position = sql.ref<number>(`${listed}.position`);

  const rows = await db
    .selectFrom('alerts')
    .$if(Boolean(conditionId), query =>
      query.innerJoin('matches', join =>
        join.on(MATCH_OF_ALERT).on('conditionId', '=', conditionId!),
      ),
    )
    .innerJoin('items', 'items.id', 'alerts.itemId')
    .innerJoin('accounts', 'accounts.id', 'alerts.accountId')
    .selectAll('items')
    .select(['alerts.id as alertId', 'alerts.kind', 'foundAt', 'notifiedAt', 'tier'])
    .select([
      shownAt.as('shownAt'),
      position.as('position'),
      matchedConditions(now).$notNull().as('conditions'),
    ])
    .where('alerts.accountId', '=', accountId)
    .where(shownAt, '<=', new Date(now))
    .where(
      cursor ? sql<SqlBool>`(${shownAt}, ${position}) < ${parseCursor(cursor)}` : sql.lit(true),
    )
    .where(matchedConditions(now), 'is not', null)
    .orderBy(shownAt, 'desc')
    .orderBy(position, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    matches: rows.slice(0, PAGE_SIZE).map(row => ({
      id: row.alertId,
      kind: row.kind,
      item: toItem(row, now),
      conditionIds: row.conditions.map(({id}) => id),
      keywords: row.conditions.map(({keyword}) => keyword),
      foundAt: row.foundAt.toISOString(),
      scheduledFor: row.shownAt.toISOString(),
      notifiedAt: toIso(row.notifiedAt),
      percentBelowGoing: row.tier === 'pro' ? percentBelowGoing(row, row.conditions) : null,
    })),
    nextCursor: last ? `${last.shownAt.getTime()}-${last.position}` : null,
  };
}
