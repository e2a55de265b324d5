import {isoTimeSchema, itemSchema, MARKETPLACE_IDS, MINUTE, toItemId} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {randomInt} from 'node:crypto';
import {z} from 'zod';
import {createRandom} from '../simulator/random';
import {describeLot, productLike} from '../simulator/stock/describeLot';
import {photosOf} from '../simulator/stock/pictures';
import type {StandIns} from './standIns';

const MAX_BODY_BYTES = 50 * 1024 * 1024;

const time = isoTimeSchema.transform(Date.parse);
const {marketplace, priceJpy, itemCondition, category, format, status} = itemSchema.shape;
const unlessGiven = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullish().transform(value => value ?? undefined);

const listingSchema = z.object({
  marketplace,
  nativeId: z.string().regex(/^[!-~]{1,128}$/),
  title: z.string().optional(),
  priceJpy: priceJpy.optional(),
  itemCondition: itemCondition.optional(),
  category: category.optional(),
  endsAt: time.nullish(),
  format: unlessGiven(format),
  status: unlessGiven(status),
  bidCount: unlessGiven(z.int()),
  imageUrl: unlessGiven(z.string()),
  listedAt: unlessGiven(time),
  soldAt: unlessGiven(time),
});

const exampleSchema = z.object({
  keyword: unlessGiven(z.string()),
  marketplace: unlessGiven(marketplace),
  priceJpy: unlessGiven(priceJpy),
  itemCondition: unlessGiven(itemCondition),
  category: unlessGiven(category),
  format: unlessGiven(format),
  endsInMinutes: z.number().positive().default(9),
});

export function listingControls(
  app: FastifyInstance,
  {simulator: {markets}, clock}: StandIns,
): void {
  app.post('/listings', {bodyLimit: MAX_BODY_BYTES}, async request => {
    const listings = z.array(listingSchema).parse(request.body);
    for (const {marketplace: id, imageUrl, ...change} of listings) {
      // An auction that was won sold at its end time, not when it was posted here.
      if (change.status === 'sold' && change.endsAt && change.endsAt <= clock.now()) {
        change.soldAt ??= change.endsAt;
      }
      const lot = markets[id].list(change);
      if (imageUrl || lot.photos.length === 0) {
        lot.photos = imageUrl ? [imageUrl] : photosOf(productLike(lot.title), 0);
      }
    }
    return {listed: listings.length};
  });

  app.post('/listings/example', async request => {
    const wanted = exampleSchema.parse(request.body ?? {});
    const seed = randomInt(2 ** 31);
    const random = createRandom(seed);
    const id = wanted.marketplace ?? random.pick(MARKETPLACE_IDS);
    // In good condition, so that no excluded word such as "junk" keeps it from matching.
    const described = describeLot(random, wanted.keyword, wanted.itemCondition ?? 'good');
    const lot = markets[id].list({
      ...described,
      nativeId: `x${seed}`,
      priceJpy: wanted.priceJpy ?? described.priceJpy,
      category: wanted.category ?? described.category,
      ...(wanted.format === 'auction' && {
        format: 'auction',
        bidCount: random.int(1, 12),
        endsAt: clock.now() + wanted.endsInMinutes * MINUTE,
      }),
    });
    return {id: toItemId(id, lot.nativeId), title: lot.title, priceJpy: lot.priceJpy};
  });
}
