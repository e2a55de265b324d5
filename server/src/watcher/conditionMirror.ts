import {chunk} from 'es-toolkit';
import {sql} from 'kysely';
import {isAnyOf} from '../db/bulk';
import type {Db} from '../db/database';
import type {Stoppable} from '../runtime/loop';
import {LOAD_BATCH_SIZE, selectActiveConditions} from './activeConditions';
import {ConditionIndex} from './conditionIndex';
import {createConditionCompiler, type WatchedCondition} from './watchedCondition';

type Follower = (before: WatchedCondition | undefined, after: WatchedCondition | undefined) => void;

/** A worker's copy of every active condition. */
export class ConditionMirror {
  readonly index = new ConditionIndex<WatchedCondition>();
  private readonly followers = new Set<Follower>();
  /** The transactions whose changes the copy holds. Unlike a time, it cannot skip a slow commit. */
  private snapshot: string | undefined;
  private running: Promise<unknown> = Promise.resolve();
  private queued: Promise<void> | undefined;

  constructor(private readonly db: Db) {}

  /** Tells the follower of every condition now in the copy, and then of each change. */
  follow(follower: Follower): Stoppable {
    for (const condition of this.index.values()) {
      follower(undefined, condition);
    }
    this.followers.add(follower);
    return {stop: async () => void this.followers.delete(follower)};
  }

  /** Resolves once the copy holds everything that was committed before this call. */
  refresh(): Promise<void> {
    this.queued ??= this.running.then(() => {
      this.queued = undefined;
      return this.snapshot ? this.loadChanges(this.snapshot) : this.loadAll();
    });
    this.running = Promise.allSettled([this.queued]);
    return this.queued;
  }

  private async loadAll() {
    const {snapshot} = await this.db
      .selectNoFrom(sql<string>`pg_current_snapshot()`.as('snapshot'))
      .executeTakeFirstOrThrow();
    // What an interrupted load left behind may have been deleted since.
    Array.from(this.index.values()).forEach(({id}) => this.replace(id, undefined));

    const compile = createConditionCompiler();
    let lastPosition: number | undefined = 0;
    while (lastPosition !== undefined) {
      const rows = await selectActiveConditions(this.db, sql`position > ${lastPosition}`);
      rows.forEach(row => this.replace(row.id, compile(row)));
      lastPosition = rows.at(-1)?.position;
    }
    this.snapshot = snapshot;
  }

  private async loadChanges(since: string) {
    // The upper bound passes over the ids of another cluster, which a restored backup holds.
    const isUnseen = sql`changed_in >= pg_snapshot_xmin(${since})
      and changed_in < pg_snapshot_xmax(pg_current_snapshot())
      and not pg_visible_in_snapshot(changed_in, ${since})`;
    const {snapshot, ids} = await this.db
      .selectNoFrom([
        sql<string>`pg_current_snapshot()`.as('snapshot'),
        sql<string[]>`array(
          select id from conditions where ${isUnseen}
          union select id from deleted_conditions where ${isUnseen})`.as('ids'),
      ])
      .executeTakeFirstOrThrow();

    const compile = createConditionCompiler();
    for (const batch of chunk(ids, LOAD_BATCH_SIZE)) {
      const rows = await selectActiveConditions(this.db, isAnyOf('id', batch));
      const active = new Map(rows.map(row => [row.id, compile(row)]));
      batch.forEach(id => this.replace(id, active.get(id)));
    }
    this.snapshot = snapshot;
  }

  private replace(id: string, after: WatchedCondition | undefined) {
    const before = this.index.remove(id);
    if (after) {
      this.index.add(after);
    }
    this.followers.forEach(follower => follower(before, after));
  }
}
