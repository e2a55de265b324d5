import {SECOND, type DelayReason} from '@hayamimi/core';
import type {Context} from '../context';
import {SourceError, type Failure, type MarketplaceInfo} from '../marketplaces/source';
import {backoffMs} from '../runtime/backoff';
import {dateOn, systemClock} from '../runtime/clock';

// One keyword or item page can fail by itself. This many in a row is the marketplace.
const FAILURES_THAT_MEAN_TROUBLE = 3;

/** The run of failures, if any, in one kind of request. */
class Streak {
  count = 0;
  failure: Failure | null = null;
  private retryAt = 0;

  constructor(
    private readonly context: Pick<Context, 'clock' | 'log'>,
    private readonly longestBackoffMs: number,
  ) {}

  get isTrouble(): boolean {
    return this.count >= FAILURES_THAT_MEAN_TROUBLE;
  }

  /** How long to leave a marketplace that is in trouble alone. */
  get restMs(): number {
    return this.isTrouble ? Math.max(0, this.retryAt - this.context.clock.now()) : 0;
  }

  end(): void {
    this.count = 0;
    this.failure = null;
  }

  /** Counts a marketplace's failure and returns the back-off. Any other error is thrown on. */
  extend(error: unknown): number {
    if (!(error instanceof SourceError)) {
      throw error;
    }
    const waitMs = backoffMs(++this.count, this.longestBackoffMs);
    this.failure = error.failure;
    this.retryAt = this.context.clock.now() + waitMs;
    this.context.log.warn({failure: error.failure, inARow: this.count}, error.message);
    return waitMs;
  }
}

/** What a marketplace's poller knows of its state, for every process to show. */
export class Health {
  readonly polls: Streak;
  readonly pageReads: Streak;
  /** Whether the outcome of a first read has been published. */
  isPublished = false;
  isOverloaded = false;
  private checkedAt: number | undefined;
  private changedAt: number;
  private gapAt: Date | undefined;

  constructor(
    private readonly context: Pick<Context, 'db' | 'clock' | 'log'>,
    private readonly marketplace: MarketplaceInfo,
  ) {
    const longestBackoffMs = marketplace.pacing.longestBackoffSeconds * SECOND;
    this.polls = new Streak(context, longestBackoffMs);
    this.pageReads = new Streak(context, longestBackoffMs);
    this.changedAt = context.clock.now();
  }

  notePoll({hasChanged, leftGap}: {hasChanged: boolean; leftGap: boolean}): void {
    const {clock, log} = this.context;
    this.polls.end();
    this.checkedAt = clock.now();
    if (hasChanged) {
      this.changedAt = this.checkedAt;
    }
    if (leftGap) {
      this.gapAt = dateOn(clock);
      log.warn('A read reached the page cap before any known rows, so listings went unread');
    }
  }

  /** Also the poller's heartbeat. */
  async publish(): Promise<void> {
    const hasPolled = this.checkedAt !== undefined || this.polls.count > 0;
    // What is undefined keeps the value that the previous poller left.
    const state = {
      delayReason: hasPolled ? this.delayReason() : undefined,
      checkedAt: this.checkedAt ? new Date(this.checkedAt) : undefined,
      gapAt: this.gapAt,
      heartbeatAt: dateOn(systemClock),
    };
    await this.context.db
      .insertInto('marketplaceHealth')
      .values({marketplace: this.marketplace.id, ...state})
      .onConflict(conflict => conflict.column('marketplace').doUpdateSet(state))
      .execute();
    this.isPublished = hasPolled;
  }

  private delayReason(): DelayReason | null {
    const {frozenAfterSeconds = Infinity} = this.marketplace.pacing;
    const failure =
      this.polls.failure ?? (this.pageReads.isTrouble ? this.pageReads.failure : null);
    const isFrozen = (this.checkedAt ?? 0) - this.changedAt >= frozenAfterSeconds * SECOND;
    return failure ?? (isFrozen ? 'frozen' : this.isOverloaded ? 'overloaded' : null);
  }
}
