import {SECOND} from '@hayamimi/core';
import PQueue from 'p-queue';
import type {Context} from '../context';
import {isAnyOf} from '../db/bulk';
import {transact} from '../db/database';
import {publish} from '../live/publish';
import {withTimeout} from '../runtime/deadline';
import {startLoop, stopTogether, type Stoppable} from '../runtime/loop';
import {createAlertOutbox} from './alertOutbox';
import {SEND_TIMEOUT_MS, type Attempt, type Delivery, type Outbox} from './delivery';
import {createNoticeOutbox} from './noticeOutbox';

const SENDS_AT_ONCE = 256;
// A commit wakes the dispatcher. This only bounds the wait for what falls due by the clock.
const IDLE_MS = SECOND / 4;

export const startDispatcher = (context: Context): Stoppable =>
  stopTogether([
    dispatch(context, createAlertOutbox(context)),
    dispatch(context, createNoticeOutbox(context)),
  ]);

/** Claiming, sending and settling overlap, so that one slow send holds up no other. */
function dispatch<Row>(context: Context, outbox: Outbox<Row>): Stoppable {
  const {db, clock, log, metrics, signals, push} = context;
  const sending = new PQueue({concurrency: SENDS_AT_ONCE});
  /** By push id, from the claim until the result is stored. */
  const underWay = new Map<string, Promise<void>>();
  const unsettled: (Attempt<Row> & {deadTokens: string[]})[] = [];
  let lastRefusal: unknown;

  async function claim() {
    await sending.onSizeLessThan(SENDS_AT_ONCE);
    // A jump of the clock can end a claim while its push is still on its way.
    const alreadyClaimed = new Set(underWay.keys());
    const deliveries = await transact(db, async tx => {
      const claimed = await outbox.claim(tx, SENDS_AT_ONCE);
      // An open app hears at once, whatever the gateway does.
      await publish(
        tx,
        (claimed ?? []).map(({payload}) => [payload.accountId, {type: 'push', push: payload}]),
      );
      return claimed;
    });
    for (const delivery of deliveries ?? []) {
      if (!alreadyClaimed.has(delivery.payload.id)) {
        underWay.set(delivery.payload.id, send(delivery));
      }
    }
    return deliveries ? 0 : IDLE_MS;
  }

  async function send(delivery: Delivery<Row>) {
    const {payload, tokens} = delivery;
    let result: Attempt<Row>['result'] = push ? 'accepted' : 'noGateway';
    const receipt = await sending
      .add(
        async () =>
          push && withTimeout(push.send(payload.accountId, payload, tokens), SEND_TIMEOUT_MS),
      )
      .catch((refusal: unknown) => {
        result = 'refused';
        lastRefusal = refusal;
      });
    metrics.pushes.inc({kind: payload.kind, result});
    unsettled.push({result, at: clock.now(), deadTokens: receipt?.deadTokens ?? [], ...delivery});
    settling.wake();
  }

  async function settle() {
    const attempts = [...unsettled];
    if (attempts.length > 0) {
      await outbox.settle(attempts);
      const deadTokens = attempts.flatMap(attempt => attempt.deadTokens);
      if (deadTokens.length > 0) {
        await db
          .updateTable('sessions')
          .set({pushToken: null})
          .where(isAnyOf('pushToken', deadTokens))
          .execute();
      }
      const refused = attempts.filter(({result}) => result === 'refused').length;
      if (refused > 0) {
        log.warn({err: lastRefusal, refused}, 'The gateway refused pushes, which will be retried');
      }
      // Only now, so that a database fault forgets no result.
      unsettled.splice(0, attempts.length).forEach(({payload}) => underWay.delete(payload.id));
    }
    return SECOND;
  }

  const claiming = startLoop(context, `claim ${outbox.name}`, claim);
  const settling = startLoop(context, `settle ${outbox.name}`, settle);
  signals.on('pushes_due', claiming.wake);

  return {
    async stop() {
      await claiming.stop();
      await Promise.all(underWay.values());
      await settling.stop();
      await settle();
    },
  };
}
