import {SECOND} from '@hayamimi/core';
import {groupBy, partition, uniq} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import type {Context} from '../context';
import {transact, type Db} from '../db/database';
import {scheduleChecks} from '../items/scheduleChecks';
import {publish} from '../live/publish';
import {claimAlerts, type ClaimedAlert} from './claimAlerts';
import {retryAt, type Outbox} from './delivery';
import {payloadFor} from './payloads';
import {chooseAlertAction, type AlertAction} from './triage';
import {updateAlerts} from './updateAlerts';

const MOST_SEPARATE_PUSHES = 5;

export function createAlertOutbox({
  db,
  clock,
  metrics,
  marketplaces,
}: Context): Outbox<ClaimedAlert> {
  const nameOf = ({marketplace}: ClaimedAlert) =>
    marketplaces.find(({id}) => id === marketplace)?.name ?? marketplace;

  return {
    name: 'alerts',

    async claim(tx, limit) {
      const now = clock.now();
      const claimed = await claimAlerts(tx, limit, now);
      if (claimed.length === 0) {
        return null;
      }
      const alertsByAction: Partial<Record<AlertAction, ClaimedAlert[]>> = groupBy(claimed, alert =>
        chooseAlertAction(alert, now),
      );
      const {push = [], feedOnly = [], reprice = [], defer = []} = alertsByAction;

      await updateAlerts(tx, feedOnly, () => ({dueAt: null, settled: true}));
      await updateAlerts(tx, defer, () => ({dueAt: new Date(now + SECOND)}));
      await awaitFreshPrice(tx, reprice, () => new Date(now));
      const unpushed = uniq([...feedOnly, ...reprice].map(alert => alert.accountId));
      await publish(
        tx,
        unpushed.map(accountId => [accountId, {type: 'changed', topic: 'matches'}]),
      );

      await formSummaries(tx, push);
      return Object.values(groupBy(push, alert => alert.summaryId ?? alert.id)).map(rows => ({
        payload: payloadFor(rows, nameOf(rows[0]!), now),
        tokens: rows[0]!.tokens,
        rows,
      }));
    },

    async settle(attempts) {
      const alerts = attempts.flatMap(({rows, result, at}) =>
        rows.map(row => ({result, at, ...row})),
      );
      const nextTry = (alert: (typeof alerts)[number]) => retryAt(alert.attempts, alert.at);
      const [refused, done] = partition(alerts, alert => alert.result === 'refused');
      // By its next try, an auction may have been bid past the limit.
      const [ending, listed] = partition(refused, alert => alert.kind === 'auction_ending');

      await updateAlerts(db, done, ({result, at}) => ({
        dueAt: null,
        settled: true,
        notifiedAt: result === 'accepted' ? new Date(at) : null,
      }));
      await updateAlerts(db, listed, alert => ({dueAt: nextTry(alert)}));
      if (ending.length > 0) {
        await transact(db, tx => awaitFreshPrice(tx, ending, nextTry));
      }

      for (const {result, kind, listedAt, tier, at} of done) {
        if (result === 'accepted' && kind === 'new_listing' && listedAt) {
          metrics.alertDelay.observe({tier}, (at - listedAt.getTime()) / SECOND);
        }
      }
    },
  };
}

/** A summary's id is stored before it is sent, so that a retry is the same push. */
async function formSummaries(tx: Db, alerts: ClaimedAlert[]) {
  // One that has been tried may have reached the phone, and must keep its id.
  const untried = alerts.filter(({kind, attempts}) => kind === 'new_listing' && attempts === 1);
  const bursts = Object.values(groupBy(untried, alert => alert.accountId)).filter(
    burst => burst.length > MOST_SEPARATE_PUSHES,
  );
  for (const burst of bursts) {
    const summaryId = randomUUID();
    burst.forEach(alert => (alert.summaryId = summaryId));
  }
  await updateAlerts(tx, bursts.flat(), ({summaryId}) => ({summaryId}));
}

/** Parks ending alerts. The page read that this asks for makes those that still hold due again. */
async function awaitFreshPrice<Alert extends ClaimedAlert>(
  tx: Db,
  alerts: Alert[],
  readAt: (alert: Alert) => Date,
) {
  await updateAlerts(tx, alerts, () => ({dueAt: null}));
  const checks = alerts.map(alert => ({
    itemId: alert.itemId,
    marketplace: alert.marketplace,
    purpose: 'alert' as const,
    dueAt: readAt(alert),
  }));
  await scheduleChecks(tx, checks);
}
