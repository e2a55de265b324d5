import type {MarketplaceId} from '@hayamimi/core';
import {sql} from 'kysely';
import type {Db} from '../db/database';

// So that lookups can always have a quarter of the slots, and polling the rest.
const POLLS_FOR_EACH_LOOKUP = 3;
// How long a slot is kept for the lane whose turn it is, when that lane waits in another process.
const RESERVATION_MS = 100;
// A slot taken this much late does not push the following ones back.
const TIMER_SLACK_MS = 10;
const SHORTEST_WAIT_MS = 2;

// Budgets run on real time, and the database's is the one that all processes share.
const REAL_NOW = sql`(extract(epoch from clock_timestamp()) * 1000)::float8`;

export type Lane = 'poll' | 'lookup' | 'spare';

export interface SlotAnswer {
  /** Who may make a request now, if anyone. */
  lane: Lane | null;
  /** Until it is worth asking again. */
  waitMs: number;
  paused: boolean;
}

/** Asks for the marketplace's next slot. A lane may use the other's turn when nobody waits for it. */
export async function takeSlot(
  db: Db,
  marketplace: MarketplaceId,
  intervalMs: number,
  waiting: {polls: number; lookups: number},
): Promise<SlotAnswer> {
  const waitsUntil = (lane: Lane, count: string, column: string) => sql`case
    when ${sql.ref(count)} > (lane is not distinct from ${lane})::int
      then greatest(next_at, now) + ${RESERVATION_MS}
    when ${sql.ref(count)} > 0 then 0
    else ${sql.ref(`plan.${column}`)} end`;

  const {rows} = await sql<SlotAnswer>`
    with locked as (
      select * from request_budgets where marketplace = ${marketplace} for update
    ), state as (
      select *, ${REAL_NOW} as now, ${waiting.polls}::int as polls, ${waiting.lookups}::int as lookups,
        polls_in_a_row >= ${POLLS_FOR_EACH_LOOKUP} as is_lookup_turn
      from locked
    ), decision as (
      select *, case
        when now < greatest(next_slot_at, paused_until) then null
        when lookups > 0 and (is_lookup_turn or (polls = 0 and poll_waits_until < now)) then 'lookup'
        when polls > 0 and (not is_lookup_turn or lookup_waits_until < now) then 'poll'
        when greatest(poll_waits_until, lookup_waits_until) < now then 'spare'
      end as lane
      from state
    ), plan as (
      select *, case
        when lane is null then greatest(next_slot_at, paused_until)
        else greatest(next_slot_at, now - ${TIMER_SLACK_MS}) + ${intervalMs}
      end as next_at
      from decision
    )
    update request_budgets set
      next_slot_at = next_at,
      polls_in_a_row = case lane
        when 'lookup' then 0
        when 'poll' then least(plan.polls_in_a_row + 1, ${POLLS_FOR_EACH_LOOKUP})
        else plan.polls_in_a_row end,
      poll_waits_until = ${waitsUntil('poll', 'polls', 'poll_waits_until')},
      lookup_waits_until = ${waitsUntil('lookup', 'lookups', 'lookup_waits_until')}
    from plan
    where request_budgets.marketplace = plan.marketplace
    returning lane, greatest(ceil(next_at - now), ${SHORTEST_WAIT_MS}) as wait_ms,
      plan.paused_until > now as paused`.execute(db);

  if (rows[0]) {
    return rows[0];
  }
  await pauseSlots(db, marketplace, 0);
  return takeSlot(db, marketplace, intervalMs, waiting);
}

/** Stops every process from making requests for a while. Creates the budget if it is missing. */
export async function pauseSlots(db: Db, marketplace: MarketplaceId, ms: number): Promise<void> {
  await sql`
    insert into request_budgets (marketplace, paused_until)
    values (${marketplace}, ${REAL_NOW} + ${ms})
    on conflict (marketplace) do update
    set paused_until = greatest(request_budgets.paused_until, excluded.paused_until)`.execute(db);
}
