import {draftOf, type Condition} from '@hayamimi/core';
import type {Selectable} from 'kysely';
import {isAnyOf} from '../db/bulk';
import type {Db} from '../db/database';
import type {Tables} from '../db/schema';
import {toIso} from '../runtime/clock';

export type ConditionRow = Selectable<Tables['conditions']>;

/** The account's conditions, oldest first: all of them, or those in `ids`. */
export async function listConditions(
  db: Db,
  accountId: string,
  now: number,
  ids?: readonly string[],
): Promise<Condition[]> {
  const rows = await db
    .selectFrom('conditions')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('matches')
        .select('scheduledFor')
        .whereRef('matches.conditionId', '=', 'conditions.id')
        .whereRef('matches.accountId', '=', 'conditions.accountId')
        .where('scheduledFor', '<=', new Date(now))
        .orderBy('scheduledFor', 'desc')
        .limit(1)
        .as('lastMatchAt'),
    )
    .select(eb =>
      eb
        .selectFrom('prunedMatches')
        .select('scheduledFor')
        .whereRef('prunedMatches.conditionId', '=', 'conditions.id')
        .as('lastPrunedMatchAt'),
    )
    .where('accountId', '=', accountId)
    .$call(query => (ids ? query.where(isAnyOf('id', ids)) : query))
    .orderBy('position')
    .execute();
  return rows.map(row => ({
    id: row.id,
    accountId,
    ...draftOf(row),
    lastMatchAt: toIso(row.lastMatchAt ?? row.lastPrunedMatchAt),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    version: row.version,
  }));
}

export const countConditions = (db: Db, accountId: string) =>
  db
    .selectFrom('conditions')
    .select(({fn}) => [
      fn.countAll<number>().as('total'),
      fn.countAll<number>().filterWhere('active', '=', true).as('active'),
    ])
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
