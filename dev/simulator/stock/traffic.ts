import {DAY, HOUR, MARKETPLACE_IDS, MINUTE, SECOND} from '@hayamimi/core';
import type {Clock} from '@hayamimi/server/runtime/clock';
import {createRandom} from '../random';
import type {Simulator} from '../simulator';
import {describeLot} from './describeLot';

const SLOT_MS = 2 * SECOND;
const PRICE_CYCLE_MS = 200 * DAY;
const SOLD_LOTS_SHOWN_FOR_MS = DAY;

/** The further back, the fewer slots are filled. Each step divides the one before it. */
const HISTORY = [
  {backMs: 13 * 7 * DAY, everySlots: 512},
  {backMs: 12 * HOUR, everySlots: 32},
  {backMs: 5 * MINUTE, everySlots: 1},
];

/** A slot always holds the same lot, so a restart brings back the past that the server remembers. */
function lotAt(slot: number, now: number) {
  const random = createRandom(slot);
  const listedAt = slot * SLOT_MS;
  const marketplace = random.pick(MARKETPLACE_IDS);
  const described = describeLot(random);
  const season = Math.sin((2 * Math.PI * listedAt) / PRICE_CYCLE_MS + described.category.length);
  const inYen = (share: number) =>
    Math.round((described.priceJpy * (1 + season / 8) * share) / 100) * 100;
  const lot = {
    ...described,
    nativeId: `g${slot}`,
    listedAt,
    bumpedAt: listedAt,
    searchableAt: random.chance(0.03) ? listedAt + random.int(0, MINUTE) : 0,
  };

  if (random.chance(marketplace === 'D' ? 0.75 : 0.04)) {
    const runsMs = random.pick([20 * MINUTE, 3 * HOUR, DAY, 3 * DAY]);
    const progress = Math.min(1, (now - listedAt) / runsMs);
    const bidCount = Math.floor(progress * random.int(0, 24));
    const priceJpy = inYen(bidCount > 0 ? 0.6 + 0.4 * progress : 0.6);
    return {
      marketplace,
      lot: {...lot, priceJpy, bidCount, format: 'auction' as const, endsAt: listedAt + runsMs},
    };
  }
  const soldAt = listedAt + 2 * MINUTE + Math.floor(random.fraction() ** 2 * 6 * DAY);
  return {marketplace, lot: {...lot, priceJpy: inYen(1), soldAt}};
}

/** Fills the marketplaces with twelve weeks of trade, and keeps them listing, bidding and selling. */
export function startTraffic({markets, events}: Simulator, clock: Clock): () => void {
  let nextSlot = 0;

  function catchUp() {
    const now = clock.now();
    HISTORY.forEach(({backMs, everySlots}, era) => {
      const from = Math.max(nextSlot, (now - backMs) / SLOT_MS);
      const until = (now - (HISTORY[era + 1]?.backMs ?? 0)) / SLOT_MS;
      for (
        let slot = Math.ceil(from / everySlots) * everySlots;
        slot <= until;
        slot += everySlots
      ) {
        const {marketplace, lot} = lotAt(slot, now);
        const closesAt = 'soldAt' in lot ? lot.soldAt : lot.endsAt;
        markets[marketplace][closesAt < now - SOLD_LOTS_SHOWN_FOR_MS ? 'record' : 'list'](lot);
        nextSlot = slot + 1;
      }
    });
  }

  // A bid on an auction, or a price cut that bumps a listing. Posted lots are left as they are.
  function haggle() {
    const random = createRandom(-nextSlot);
    const market = markets[random.pick(MARKETPLACE_IDS)];
    const open = market
      .search({order: 'newest'})
      .filter(lot => lot.status === 'on_sale' && /^g\d+$/.test(lot.nativeId));
    const lot = open.length > 0 ? random.pick(open) : undefined;
    const step = Math.ceil((lot?.priceJpy ?? 0) / 5000) * 100;
    if (lot?.format === 'auction') {
      market.bid(lot.nativeId, lot.priceJpy! + step);
    } else if (lot && lot.bumpedAt === lot.listedAt && random.chance(0.2)) {
      market.list({nativeId: lot.nativeId, priceJpy: lot.priceJpy! - step});
    }
  }

  catchUp();
  // So that the first request after a jump of the clock already sees the time that has passed.
  events.on('request', catchUp);
  const timer = setInterval(haggle, SLOT_MS);
  return () => clearInterval(timer);
}
