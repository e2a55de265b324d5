import {EventEmitter} from 'node:events';
import type {Context} from '../context';
import type {Marketplace} from '../marketplaces/marketplace';
import type {ConditionMirror} from './conditionMirror';
import {Health} from './health';

/** What the loops that watch one marketplace share. */
export interface Station extends Pick<Context, 'db' | 'clock' | 'log'> {
  marketplace: Marketplace;
  conditions: ConditionMirror;
  health: Health;
  events: EventEmitter<{checksScheduled: []}>;
}

export function createStation(
  {db, clock, ...context}: Pick<Context, 'db' | 'clock' | 'log'>,
  marketplace: Marketplace,
  conditions: ConditionMirror,
): Station {
  const log = context.log.child({marketplace: marketplace.id});
  const health = new Health({db, clock, log}, marketplace);
  return {db, clock, log, marketplace, conditions, health, events: new EventEmitter()};
}
