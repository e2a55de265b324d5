import {isQuietTime, type PushPayload} from '@hayamimi/core';
import {partition} from 'es-toolkit';
import type {Context} from '../context';
import {isAnyOf} from '../db/bulk';
import type {Db} from '../db/database';
import {dateOn} from '../runtime/clock';
import {CLAIM_MS, PUSH_TOKENS, retryAt, type Outbox} from './delivery';

interface ClaimedNotice {
  id: string;
  attempts: number;
}

const remove = (db: Db, notices: ClaimedNotice[]) =>
  db
    .deleteFrom('notices')
    .where(
      isAnyOf(
        'id',
        notices.map(({id}) => id),
      ),
    )
    .execute();

export const createNoticeOutbox = ({db, clock}: Context): Outbox<ClaimedNotice> => ({
  name: 'notices',

  async claim(tx, limit) {
    const now = dateOn(clock);
    const claimed = await tx
      .with('due', query =>
        query
          .selectFrom('notices')
          .select('id')
          .where('dueAt', '<=', now)
          .orderBy('dueAt')
          .limit(limit)
          .forUpdate()
          .skipLocked(),
      )
      .updateTable('notices')
      .from(['due', 'accounts'])
      .set(eb => ({dueAt: dateOn(clock, CLAIM_MS), attempts: eb('attempts', '+', 1)}))
      .whereRef('notices.id', '=', 'due.id')
      .whereRef('accounts.id', '=', 'notices.accountId')
      .returning(['notices.id', 'accountId', 'notice', 'expiresAt', 'attempts', 'notifications'])
      .returning(PUSH_TOKENS.as('tokens'))
      .execute();
    if (claimed.length === 0) {
      return null;
    }
    const [wanted, unwanted] = partition(
      claimed,
      row => row.expiresAt > now && (row.notice === null || row.notifications.enabled),
    );
    await remove(tx, unwanted);

    return wanted.map(row => {
      const {id, accountId, notice, tokens} = row;
      const payload: PushPayload = notice
        ? {id, accountId, kind: 'notice', notice, quiet: isQuietTime(row.notifications, now)}
        : {id, accountId, kind: 'silent'};
      return {payload, tokens, rows: [row]};
    });
  },

  async settle(attempts) {
    const [refused, done] = partition(attempts, ({result}) => result === 'refused');
    await remove(
      db,
      done.flatMap(({rows}) => rows),
    );
    for (const row of refused.flatMap(({rows}) => rows)) {
      const dueAt = retryAt(row.attempts, clock.now());
      await db.updateTable('notices').set({dueAt}).where('id', '=', row.id).execute();
    }
  },
});
