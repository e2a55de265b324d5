import type {
  ConditionDraft,
  Criteria,
  DelayReason,
  Item,
  MarketplaceId,
  MatchKind,
  Notice,
  NotificationSettings,
  PlanId,
  ProSource,
  Provider,
  Tier,
} from '@hayamimi/core';
import type {Generated, GeneratedAlways} from 'kysely';
import type {WeeklyPrices} from '../prices/weeklyPrices';
import type {SearchState} from '../search/merge';
import type {FeedPosition} from '../watcher/feedPosition';

// The migrations say what each table and column is for.
export interface Tables {
  accounts: {
    id: Generated<string>;
    proSource: Generated<ProSource>;
    tier: GeneratedAlways<Tier>;
    proExpiresAt: Date | null;
    lapse: {at: string; pausedCount: number} | null;
    notifications: Generated<NotificationSettings>;
    createdAt: Date;
  };
  sessions: {
    tokenHash: string;
    accountId: string;
    kind: 'phone' | 'console';
    pushToken: string | null;
    expiresAt: Date | null;
  };
  providerLinks: {provider: Provider; subject: string; accountId: string};
  spentIdentityTokens: {tokenHash: string; expiresAt: Date};
  mergeTickets: {ticketHash: string; accountId: string; otherAccountId: string; expiresAt: Date};
  consoleCodes: {accountId: string; codeHash: string; expiresAt: Date};
  purchases: {
    id: string;
    accountId: string;
    plan: PlanId;
    receipt: string | null;
    expiresAt: Date | null;
    checkAt: Date | null;
  };
  supportRequests: {
    id: Generated<string>;
    accountId: string;
    replyTo: string;
    message: string;
    priority: boolean;
    createdAt: Date;
    closedAt: Date | null;
  };
  conditions: ConditionDraft & {
    id: string;
    accountId: string;
    position: GeneratedAlways<number>;
    version: number;
    createdAt: Date;
    updatedAt: Date;
    newSince: Date;
    earlierCriteria: (Criteria & {until: number})[];
    priceScope: string;
    changedIn: Generated<string>;
  };
  deletedConditions: {id: string; changedIn: Generated<string>; expiresAt: Date | null};
  items: Omit<Item, 'endsAt' | 'listedAt' | 'seenAt'> & {
    endsAt: Date | null;
    listedAt: Date | null;
    seenAt: Date;
    updatedAt: Date;
    pageReadAt: Date | null;
    seenArriving: boolean;
    keepForever: Generated<boolean>;
  };
  itemChecks: {
    itemId: string;
    marketplace: MarketplaceId;
    dueAt: Date;
    purpose: 'alert' | 'backfill' | 'spare';
    failures: Generated<number>;
  };
  feeds: {
    id: GeneratedAlways<number>;
    marketplace: MarketplaceId;
    keywordKey: string;
    position: FeedPosition | null;
    revision: Generated<number>;
    readAt: Date;
  };
  sightings: {
    feedId: number;
    itemId: string;
    mark: string;
    detailMark: string;
    knownSince: number | null;
    seenAt: Date;
  };
  alerts: {
    itemId: string;
    kind: MatchKind;
    accountId: string;
    id: Generated<string>;
    position: GeneratedAlways<number>;
    foundAt: Date;
    scheduledFor: Date;
    dueAt: Date | null;
    pricedAt: Date;
    attempts: Generated<number>;
    summaryId: string | null;
    settled: Generated<boolean>;
    notifiedAt: Date | null;
  };
  matches: {
    itemId: string;
    kind: MatchKind;
    accountId: string;
    conditionId: string;
    position: GeneratedAlways<number>;
    scheduledFor: Date;
  };
  prunedMatches: {conditionId: string; scheduledFor: Date};
  notices: {
    id: Generated<string>;
    accountId: string;
    notice: Notice | null;
    dueAt: Date;
    expiresAt: Date;
    attempts: Generated<number>;
  };
  marketplaceHealth: {
    marketplace: MarketplaceId;
    delayReason: DelayReason | null;
    checkedAt: Date | null;
    gapAt: Date | null;
    heartbeatAt: Date;
  };
  searchPages: {id: Generated<string>; accountId: string; state: SearchState; expiresAt: Date};
  sales: {keywordKey: string; itemId: string; item: Item; soldAt: Date};
  priceStats: {
    scope: string;
    prices: WeeklyPrices;
    goingPrice: number | null;
    computedAt: Date;
    expiresAt: Date;
  };
}
