import {
  compileCriteria,
  conditionDraftSchema,
  judge,
  MARKETPLACE_IDS,
  SECOND,
} from '@hayamimi/core';
import {createAccount} from '@hayamimi/server/accounts/accounts';
import {recordFindings} from '@hayamimi/server/alerts/recordFindings';
import {grantPlan} from '@hayamimi/server/billing/plans';
import {changeConditions} from '@hayamimi/server/conditions/changeConditions';
import type {Context} from '@hayamimi/server/context';
import {transact} from '@hayamimi/server/db/database';
import {storeItems} from '@hayamimi/server/items/items';
import {createConnector} from '@hayamimi/server/marketplaces/connector/connector';
import {orSkip} from '@hayamimi/server/marketplaces/marketplace';
import {findFreshPrices, refreshPrices} from '@hayamimi/server/prices/priceStats';
import {deadlineIn} from '@hayamimi/server/runtime/deadline';
import {compact} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import type {Simulator} from '../simulator/simulator';

const MATCHES_A_MARKETPLACE = 2;
const TIME_LIMIT_MS = 3 * SECOND;

/** Oldest first. The app lists the newest on top. */
const SAMPLE_DRAFTS = [
  {keyword: 'Yチェア', priceMax: 50_000, active: false},
  {keyword: 'スノーピーク テント', priceMax: 24_000, active: false},
  {
    keyword: 'ニコン F3',
    excludeWords: ['ジャンク', '部品取り'],
    priceMax: 45_000,
    auctionEndAlert: true,
  },
  {keyword: 'Leica M6', priceMin: 150_000, priceMax: 380_000, category: 'camera'},
  {keyword: 'ポケモンカード 旧裏', priceMax: 12_800, auctionEndAlert: true, auctionMaxPrice: 9000},
  {
    keyword: 'Switch 本体',
    excludeWords: ['ジャンク'],
    priceMax: 30_000,
    marketplaces: ['A', 'B', 'C'],
  },
  {keyword: 'WH-1000XM5', conditions: ['new', 'like_new', 'good'], marketplaces: ['A', 'B']},
  {keyword: 'SKX007', excludeWords: ['ジャンク', 'junk'], priceMax: 52_000},
  {keyword: 'RX-78', priceMax: 5000, category: 'toys'},
  {keyword: 'HHKB', priceMin: 10_000, priceMax: 25_000},
  {keyword: 'Fender', excludeWords: ['ジャンク', 'junk'], marketplaces: ['A', 'D']},
];

/** A Pro account that looks as if it had been watching for a day. */
export async function createSampleAccount(context: Context, simulator: Simulator) {
  const session = await createAccount(context);
  const {accountId} = session;
  await grantPlan(context, accountId, 'yearly');
  const save = SAMPLE_DRAFTS.map(fields => ({
    id: randomUUID(),
    version: 0,
    draft: conditionDraftSchema.parse({marketplaces: MARKETPLACE_IDS, ...fields}),
  }));
  const saved = await changeConditions(context, accountId, () => ({save, remove: []}));
  const conditions = saved.filter(({active}) => active);

  const signal = deadlineIn(TIME_LIMIT_MS);
  const reads = simulator.profiles().flatMap(profile => {
    const source = createConnector(profile, {});
    return conditions
      .flatMap(({keyword}) =>
        simulator.markets[profile.id]
          .search({keyword, order: 'newest'})
          .slice(0, MATCHES_A_MARKETPLACE),
      )
      .map(lot => orSkip(source.item(lot.nativeId, signal)));
  });
  const listings = compact(await Promise.all(reads));
  await Promise.all(
    conditions.map(
      async each =>
        (await findFreshPrices(context, each)) ??
        refreshPrices(context, each, {purpose: 'user', signal}),
    ),
  );

  await transact(context.db, async tx => {
    const now = context.clock.now();
    for (const item of await storeItems(
      tx,
      listings.map(listing => ({listing, fromPage: true})),
      now,
    )) {
      const listedAt = Number(item.listedAt);
      const findings = conditions
        .filter(condition => judge(compileCriteria(condition), item) === 'match')
        .map(({id}) => ({
          itemId: item.id,
          conditionId: id,
          kind: 'new_listing' as const,
          listedAt,
        }));
      await recordFindings(
        tx,
        findings,
        Math.min(now, listedAt + (1 + (item.title.length % 3)) * SECOND),
      );
    }
    await tx
      .updateTable('alerts')
      .set(eb => ({settled: true, dueAt: null, notifiedAt: eb.ref('scheduledFor')}))
      .where('accountId', '=', accountId)
      .execute();
  });
  return session;
}
