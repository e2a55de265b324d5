import type {Condition} from '@hayamimi/core';
import type {ExampleListing} from '../../device/devControls';

/** A listing that passes each of the condition's filters. The simulator invents the rest. */
export function listingFor(condition: Condition): ExampleListing {
  const {keyword, marketplaces, conditions, category, priceMin, priceMax} = condition;
  const bargain =
    priceMax === null ? priceMin : Math.max(priceMin ?? 0, Math.round(priceMax * 0.8));
  return {
    keyword,
    marketplace: marketplaces[0],
    itemCondition: conditions[0],
    category: category ?? undefined,
    priceJpy: bargain ?? undefined,
    format: 'fixed',
  };
}
