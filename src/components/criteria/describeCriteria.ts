import {formatYen, MARKETPLACE_IDS, type Criteria} from '@hayamimi/core';
import {formatList, i18n} from '../../i18n';
import {marketplaceName} from '../../stores/marketplaces';

export function describePriceRange({priceMin, priceMax}: Criteria): string {
  const min = priceMin !== null && formatYen(priceMin);
  const max = priceMax !== null && formatYen(priceMax);
  if (min) {
    return max ? i18n.t('criteria.between', {min, max}) : i18n.t('criteria.from', {min});
  }
  return max ? i18n.t('criteria.upTo', {max}) : i18n.t('criteria.anyPrice');
}

/** A phrase for each filter that is set. */
export function describeFilters(criteria: Criteria): string[] {
  const {priceMin, priceMax, conditions, category, marketplaces, excludeWords} = criteria;
  return [
    (priceMin ?? priceMax) !== null && describePriceRange(criteria),
    formatList(conditions.map(grade => i18n.t(`core.itemConditions.${grade}`))),
    category && i18n.t(`core.categories.${category}`),
    marketplaces.length < MARKETPLACE_IDS.length &&
      formatList(marketplaces.map(id => marketplaceName(id))),
    excludeWords.length > 0 && i18n.t('criteria.without', {words: formatList(excludeWords)}),
  ].filter((phrase): phrase is string => !!phrase);
}
