import {HOUR, SECOND, type DelayReason, type MarketplaceStatus} from '@hayamimi/core';
import type {Selectable} from 'kysely';
import type {Context} from '../context';
import type {Tables} from '../db/schema';
import {systemClock, toIso} from '../runtime/clock';

const HEARTBEAT_TIMEOUT_MS = 30 * SECOND;
const GAP_SHOWN_FOR_MS = HOUR;

function delayReasonOf(
  health: Selectable<Tables['marketplaceHealth']> | undefined,
  now: number,
): DelayReason | null {
  // A dead poller cannot report itself, so silence counts as trouble.
  if (!health || systemClock.now() - Number(health.heartbeatAt) > HEARTBEAT_TIMEOUT_MS) {
    return 'unwatched';
  }
  const hadGap = health.gapAt && now - Number(health.gapAt) < GAP_SHOWN_FOR_MS;
  return health.delayReason ?? (hadGap ? 'gap' : null);
}

export async function readStatuses({
  db,
  clock,
  marketplaces,
}: Context): Promise<MarketplaceStatus[]> {
  const rows = await db.selectFrom('marketplaceHealth').selectAll().execute();
  return marketplaces.map(({id, name, color, origins}) => {
    const health = rows.find(row => row.marketplace === id);
    const delayReason = delayReasonOf(health, clock.now());
    const lastCheckedAt = toIso(health?.checkedAt ?? null);
    return {id, name, color, origins, delayed: delayReason !== null, delayReason, lastCheckedAt};
  });
}
