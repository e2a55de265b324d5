import {DAY, MINUTE, type Notice} from '@hayamimi/core';
import type {Db} from '../db/database';
import {signal} from '../db/signals';

// Phones allow a few silent pushes an hour. An open app hears of changes on the live socket.
const SILENT_PUSH_GATHERING_MS = 20 * MINUTE;
const NOTICE_LIFETIME_MS = DAY;

export type SilentPushTiming = 'now' | 'later';

/** Queues a push about no item. A null notice is a silent push. */
export async function queueNotice(
  db: Db,
  accountId: string,
  notice: Notice | null,
  dueAt: number,
): Promise<void> {
  const expiresAt = new Date(dueAt + NOTICE_LIFETIME_MS);
  await db
    .insertInto('notices')
    .values({accountId, notice, dueAt: new Date(dueAt), expiresAt})
    .execute();
  await signal(db, 'pushes_due');
}

/** An account has at most one silent push waiting. */
export async function queueSilentPush(
  tx: Db,
  accountId: string,
  timing: SilentPushTiming,
  now: number,
): Promise<void> {
  const replaced = await tx
    .deleteFrom('notices')
    .where('accountId', '=', accountId)
    .where('notice', 'is', null)
    .returning('dueAt')
    .execute();
  const wanted = timing === 'now' ? now : now + SILENT_PUSH_GATHERING_MS;
  const dueAt = Math.min(wanted, ...replaced.map(waiting => waiting.dueAt.getTime()));
  await queueNotice(tx, accountId, null, dueAt);
}
