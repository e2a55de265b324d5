import {FREE_ALERT_DELAY_MS, keywordKey, MINUTE, SECOND} from '@hayamimi/core';
import type {Pacing} from '../marketplaces/source';
import {backoffMs} from '../runtime/backoff';
import type {WatchedCondition} from './watchedCondition';

// The margin covers late rows and the read of the item's own page.
const FREE_CYCLE_MS = FREE_ALERT_DELAY_MS - 5 * MINUTE;
// A listing waits half a cycle at the median, and Pro is promised 20 seconds.
const LONGEST_PRO_CYCLE_MS = 40 * SECOND;
// While Pro keywords are due, first reads of free keywords get one request in this many.
const REQUESTS_PER_FIRST_FREE_READ = 6;

type Watcher = Pick<WatchedCondition, 'keyword' | 'tier' | 'auctionEndAlert' | 'newSince'>;

export interface ScheduledKeyword {
  readonly key: string;
  readonly keyword: string;
  watchedSince: number;
  watchers: {all: number; pro: number; auction: number};
  readAt: number;
  failures: number;
  /** Set while it has pages to go, or a failed read to repeat. */
  resumeAt: number | null;
  isBeingRead: boolean;
}

type Queue = Set<ScheduledKeyword>;
const firstOf = (queue: Queue) => queue.values().next().value;

/** Decides which keyword a marketplace without a whole feed is asked for next. */
export class KeywordSchedule {
  private readonly keywords = new Map<string, ScheduledKeyword>();
  // Each queue runs from the longest unread. `auction` is a second place for some free keywords.
  private readonly queues: Record<
    'newPro' | 'pro' | 'newFree' | 'free' | 'auction' | 'resuming',
    Queue
  > = {
    newPro: new Set(),
    pro: new Set(),
    newFree: new Set(),
    free: new Set(),
    auction: new Set(),
    resuming: new Set(),
  };
  private freeReadAt = 0;
  private isFreeTurn = false;

  constructor(private readonly pacing: Pacing) {}

  /** Counts a condition in (1) or out (-1). One request serves every condition with its keyword. */
  count(watcher: Watcher, change: 1 | -1): void {
    const key = keywordKey(watcher.keyword);
    const entry = this.keywords.get(key) ?? {
      key,
      keyword: watcher.keyword,
      watchedSince: watcher.newSince,
      watchers: {all: 0, pro: 0, auction: 0},
      readAt: 0,
      failures: 0,
      resumeAt: null,
      isBeingRead: false,
    };
    entry.watchedSince = Math.min(entry.watchedSince, watcher.newSince);
    entry.watchers.all += change;
    entry.watchers.pro += watcher.tier === 'pro' ? change : 0;
    entry.watchers.auction += watcher.auctionEndAlert ? change : 0;
    this.keywords.set(key, entry);
    this.requeue(entry);
  }

  hasKeyword(key: string): boolean {
    return this.keywords.has(key);
  }

  /** Takes the keyword to read now, if any. Hand it back with `finish` or `fail`. */
  take(now: number): ScheduledKeyword | undefined {
    const {newPro, pro, newFree, auction} = this.queues;
    const resumable = [...this.queues.resuming].filter(entry => entry.resumeAt! <= now);
    const pollMs = this.pacing.pollSeconds * SECOND;
    const forPro = resumable.find(isPro) ?? firstOf(newPro) ?? unreadFor(pro, pollMs, now);
    const forFree = resumable.find(entry => !isPro(entry)) ?? this.findDueFreeKeyword(now);

    // Pro goes first, but a free keyword that is due gets every other request.
    const entry =
      (this.isFreeTurn ? (forFree ?? forPro) : (forPro ?? forFree)) ??
      firstOf(newFree) ??
      unreadFor(auction, pollMs, now);
    if (entry) {
      this.isFreeTurn = entry === forPro;
      this.freeReadAt = entry === forFree ? now : this.freeReadAt;
      entry.isBeingRead = true;
      this.requeue(entry);
    }
    return entry;
  }

  finish(key: string, readAt: number, hasPagesToGo: boolean): void {
    const entry = this.keywords.get(key);
    if (entry) {
      const resumeAt = hasPagesToGo ? readAt : null;
      // A read from before the keyword was watched, by an earlier poller, does not count.
      const counted = entry.isBeingRead || readAt >= entry.watchedSince ? readAt : 0;
      this.requeue(
        Object.assign(entry, {readAt: counted, resumeAt, failures: 0, isBeingRead: false}),
      );
    }
  }

  fail(entry: ScheduledKeyword, now: number): void {
    entry.resumeAt = now + backoffMs(++entry.failures, this.pacing.longestBackoffSeconds * SECOND);
    entry.isBeingRead = false;
    this.requeue(entry);
  }

  /** Whether the budget is too small to keep a tier's promise, or has failed to keep it. */
  isOverloaded(now: number): boolean {
    const {newPro, pro, newFree, free} = this.queues;
    const requestsPerMs =
      (pro.size + newPro.size) / LONGEST_PRO_CYCLE_MS + (free.size + newFree.size) / FREE_CYCLE_MS;
    return Boolean(
      requestsPerMs * SECOND > this.pacing.requestsPerSecond ||
      unreadFor(pro, LONGEST_PRO_CYCLE_MS, now) ||
      unreadFor(free, FREE_ALERT_DELAY_MS, now),
    );
  }

  /** Free reads are spread evenly over `FREE_CYCLE_MS`, so that they do not starve Pro keywords. */
  private findDueFreeKeyword(now: number) {
    const {newFree, free} = this.queues;
    const elapsedMs = now - this.freeReadAt;
    const slotMs = SECOND / this.pacing.requestsPerSecond;
    const readIntervalMs = FREE_CYCLE_MS / (free.size + newFree.size);
    // One slot shorter, because a read starts up to one slot after it is due.
    const firstReadIntervalMs = Math.min(
      readIntervalMs - slotMs,
      REQUESTS_PER_FIRST_FREE_READ * slotMs,
    );
    const unread = firstOf(newFree);
    if (
      unread &&
      (elapsedMs >= firstReadIntervalMs || now - unread.watchedSince >= FREE_CYCLE_MS)
    ) {
      return unread;
    }
    return elapsedMs >= readIntervalMs ? firstOf(free) : unreadFor(free, FREE_CYCLE_MS, now);
  }

  /** Moves the keyword to the queues that it belongs in. Where it stays, it keeps its place. */
  private requeue(entry: ScheduledKeyword) {
    const wanted = this.queuesFor(entry);
    for (const queue of Object.values(this.queues)) {
      queue[wanted.includes(queue) ? 'add' : 'delete'](entry);
    }
    if (entry.watchers.all === 0 && !entry.isBeingRead) {
      this.keywords.delete(entry.key);
    }
  }

  private queuesFor(entry: ScheduledKeyword): Queue[] {
    const {newPro, pro, newFree, free, auction, resuming} = this.queues;
    if (entry.isBeingRead || entry.watchers.all === 0) {
      return [];
    }
    if (entry.resumeAt !== null) {
      return [resuming];
    }
    if (entry.readAt === 0) {
      return [isPro(entry) ? newPro : newFree];
    }
    if (isPro(entry)) {
      return [pro];
    }
    return entry.watchers.auction > 0 ? [free, auction] : [free];
  }
}

const isPro = (entry: ScheduledKeyword) => entry.watchers.pro > 0;

function unreadFor(queue: Queue, ms: number, now: number) {
  const first = firstOf(queue);
  return first && now - first.readAt >= ms ? first : undefined;
}
