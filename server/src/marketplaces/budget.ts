import {SECOND, type MarketplaceId} from '@hayamimi/core';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Db} from '../db/database';
import {takeSlot, type Lane} from './budgetSlots';
import {SourceError} from './source';

/**
 * Why a request is made, which decides its turn. `alert` and `user` requests take turns in the
 * lookups' share, `backfill` ones follow them, and `spare` ones get only slots nobody else wants.
 */
export type Purpose = 'poll' | 'alert' | 'user' | 'backfill' | 'spare';

type Waiter = (refusal?: unknown) => void;

/** This process's queue for a marketplace's request budget, which all processes share. */
export class RequestBudget {
  private readonly queues: Record<Purpose, Set<Waiter>> = {
    poll: new Set(),
    alert: new Set(),
    user: new Set(),
    backfill: new Set(),
    spare: new Set(),
  };
  private isServing = false;
  private isUsersTurn = false;

  constructor(
    private readonly db: Db,
    private readonly marketplace: MarketplaceId,
    private readonly requestsPerSecond: number,
  ) {}

  /** Resolves when the request may be made. */
  acquire(purpose: Purpose, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const giveUp = () => waiter(signal.reason);
      const waiter: Waiter = refusal => {
        this.queues[purpose].delete(waiter);
        signal.removeEventListener('abort', giveUp);
        return refusal ? reject(refusal) : resolve();
      };
      signal.addEventListener('abort', giveUp);
      this.queues[purpose].add(waiter);
      if (!this.isServing) {
        void this.serve();
      }
    });
  }

  private async serve() {
    const {poll, alert, user, backfill} = this.queues;
    const queues = Object.values(this.queues);
    this.isServing = true;
    try {
      while (queues.some(queue => queue.size > 0)) {
        const {lane, waitMs, paused} = await takeSlot(
          this.db,
          this.marketplace,
          SECOND / this.requestsPerSecond,
          {polls: poll.size, lookups: alert.size + user.size + backfill.size},
        );
        if (lane) {
          this.queueFor(lane).values().next().value?.();
        }
        if (paused) {
          // A person is better served by the other marketplaces' results now.
          user.forEach(refuse => refuse(new SourceError('rate_limited', 'Asked to wait')));
        }
        await sleep(Math.min(waitMs, SECOND));
      }
    } catch (error) {
      queues.forEach(queue => queue.forEach(refuse => refuse(error)));
    } finally {
      this.isServing = false;
    }
  }

  private queueFor(lane: Lane): Set<Waiter> {
    if (lane !== 'lookup') {
      return this.queues[lane];
    }
    const {alert, user, backfill} = this.queues;
    this.isUsersTurn = !this.isUsersTurn;
    return (this.isUsersTurn ? [user, alert] : [alert, user]).find(({size}) => size) ?? backfill;
  }
}
