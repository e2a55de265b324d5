import {SECOND} from '@hayamimi/core';
import {compact} from 'es-toolkit';
import type {Context} from '../context';
import {holdConnection} from '../db/heldConnection';
import type {Marketplace} from '../marketplaces/marketplace';
import {systemClock} from '../runtime/clock';
import {startLoop, stopTogether, type Stoppable} from '../runtime/loop';
import {startAuctionSearch} from './auctionSearch';
import {ConditionMirror} from './conditionMirror';
import {startItemChecks} from './itemChecks';
import {startKeywordPoller} from './keywordPoller';
import {createStation, type Station} from './station';
import {createWholeFeedPass} from './wholeFeedPass';

const HEALTH_INTERVAL_MS = SECOND / 2;

/**
 * Watches the marketplaces whose advisory locks this process wins. A lock ends with its holder's
 * connection, and the other workers, whose conditions are already loaded, take over in a second.
 */
export function startWatcher(context: Context): Stoppable & {isReady(): boolean} {
  const {config, log, signals, marketplaces} = context;
  const conditions = new ConditionMirror(context.db);
  const mirroring = startLoop(context, 'conditions', () => conditions.refresh().then(() => SECOND));
  signals.on('conditions_changed', mirroring.wake);

  const watched = new Map<Marketplace, Stoppable & {station: Station}>();
  let hasTriedLocks = false;

  const locks = holdConnection(config.DATABASE_URL, log, {
    name: 'poller locks',
    async onTick(client) {
      await conditions.refresh();
      for (const marketplace of marketplaces.filter(each => !watched.has(each))) {
        const {rows} = await client.query<{won: boolean}>(
          'select pg_try_advisory_lock(hashtext($1), 0) as won',
          [`poller ${marketplace.id}`],
        );
        if (rows[0]?.won) {
          const station = createStation(context, marketplace, conditions);
          watched.set(marketplace, {...(await watch(station)), station});
        }
      }
      hasTriedLocks = true;
    },
    async onDisconnect() {
      hasTriedLocks = false;
      await stopTogether([...watched.values()]).stop();
      watched.clear();
    },
  });

  return {
    ...stopTogether([locks, mirroring]),
    isReady: () =>
      hasTriedLocks && [...watched.values()].every(({station}) => station.health.isPublished),
  };
}

async function watch(station: Station): Promise<Stoppable> {
  const {log, marketplace, health} = station;
  log.info(`Polling ${marketplace.name}`);
  return stopTogether(
    compact([
      marketplace.probeKeyword !== null && (await startKeywordPoller(station)),
      marketplace.hasAuctions && startAuctionSearch(station),
      startLoop(station, 'feed', createWholeFeedPass(station)),
      startItemChecks(station),
      startLoop({clock: systemClock, log}, 'health', () =>
        health.publish().then(() => HEALTH_INTERVAL_MS),
      ),
    ]),
  );
}
