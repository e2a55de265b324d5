import {conditionDraftSchema, MARKETPLACE_IDS} from '@hayamimi/core';

export const NOW = '2026-03-02T09:00:00.000Z';

export const idOf = number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const aDraft = (fields = {}) =>
  conditionDraftSchema.parse({keyword: 'camera', marketplaces: MARKETPLACE_IDS, ...fields});

export const aCondition = (number, fields = {}) => ({
  ...aDraft({keyword: `camera ${number}`}),
  id: idOf(number),
  accountId: idOf(0),
  lastMatchAt: null,
  createdAt: NOW,
  updatedAt: NOW,
  version: 1,
  ...fields,
});

export const anItem = (number, fields = {}) => ({
  id: `A:${number}`,
  marketplace: 'A',
  title: `Film camera no. ${number}`,
  priceJpy: 12_800,
  itemCondition: 'good',
  category: 'camera',
  imageUrl: null,
  imageUrls: [],
  pageUrl: `https://a.example/items/${number}`,
  format: 'fixed',
  endsAt: null,
  bidCount: null,
  status: 'on_sale',
  listedAt: NOW,
  seenAt: NOW,
  ...fields,
});

/** A higher number is a later match. */
export const aMatch = (number, fields = {}) => ({
  id: idOf(number),
  kind: 'new_listing',
  item: anItem(number),
  conditionIds: [idOf(1)],
  keywords: ['camera 1'],
  foundAt: NOW,
  scheduledFor: new Date(Date.parse(NOW) + number * 1000).toISOString(),
  notifiedAt: null,
  percentBelowGoing: null,
  ...fields,
});

/** Examples numbered from `count` down to 1, which is newest first. */
export const several = (count, make) =>
  Array.from({length: count}, (_, index) => make(count - index));
