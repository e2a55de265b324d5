import {criteriaKey, MARKETPLACE_IDS, type Criteria} from '@hayamimi/core';
import {sha256} from '../runtime/secrets';

/** What a price analysis is of. A price range would bias it, and every marketplace counts. */
export type PriceSubject = Pick<Criteria, 'keyword' | 'excludeWords' | 'conditions' | 'category'>;

export const salesCriteria = (subject: PriceSubject): Criteria => ({
  ...subject,
  priceMin: null,
  priceMax: null,
  marketplaces: MARKETPLACE_IDS,
});

/** The key of a subject's stored statistics, which everyone who hunts the same thing shares. */
export const priceScopeOf = (subject: PriceSubject): string =>
  sha256(criteriaKey(salesCriteria(subject))).slice(0, 32);
