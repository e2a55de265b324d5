import type {PushSender} from '@hayamimi/core';
import type {Logger} from 'pino';
import type {PurchaseCheck} from './billing/purchaseCheck';
import type {Config} from './config';
import type {MessageSender} from './consoleAccess/messageSender';
import type {Db} from './db/database';
import type {Signals} from './db/signals';
import type {RateLimits} from './http/rateLimits';
import type {IdentityProviders} from './identity/providers';
import type {Marketplace} from './marketplaces/marketplace';
import type {MarketplaceSource} from './marketplaces/source';
import type {Clock} from './runtime/clock';
import type {Metrics} from './runtime/metrics';

/** What an entry point hands the server. A service that is left out is off, and fails closed. */
export interface Services {
  clock: Clock;
  sources: readonly MarketplaceSource[];
  identity: IdentityProviders;
  push?: PushSender;
  purchases?: PurchaseCheck;
  mail?: MessageSender;
  sms?: MessageSender;
}

/** Everything that a route or a worker's pass may use. */
export interface Context extends Omit<Services, 'sources'> {
  config: Config;
  db: Db;
  signals: Signals;
  log: Logger;
  metrics: Metrics;
  rateLimits: RateLimits;
  marketplaces: readonly Marketplace[];
}
