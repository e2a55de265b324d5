import {
  formatYen,
  ITEM_CONDITIONS,
  MARKETPLACE_IDS,
  type ConditionDraft,
  type DraftField,
  type ItemCondition,
  type MarketplaceId,
} from '@hayamimi/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useConditions} from './store';

export function useMarketplaceName() {
  const marketplaces = useConditions(state => state.marketplaces);
  return useCallback(
    (slot: MarketplaceId) => marketplaces.find(({id}) => id === slot)?.name ?? slot,
    [marketplaces],
  );
}

/** The lowest grade of a list that runs without a gap from `new`, as in "Good or better". */
function findLowestGrade(grades: ItemCondition[]): ItemCondition | undefined {
  const isRange = grades.length > 1 && grades.every((id, index) => id === ITEM_CONDITIONS[index]);
  return isRange ? grades.at(-1) : undefined;
}

/** A field's value in words. A field that is not set is blank. */
export type DescribeField = (draft: ConditionDraft, field: DraftField) => string;

export function useDescribeField(): DescribeField {
  const {t} = useTranslation();
  const nameOf = useMarketplaceName();
  return useCallback(
    (draft, field) => {
      const list = (words: string[]) => words.join(t('listSeparator'));
      switch (field) {
        case 'keyword':
          return draft.keyword;
        case 'excludeWords':
          return list(draft.excludeWords);
        case 'conditions': {
          const lowestGrade = findLowestGrade(draft.conditions);
          return lowestGrade
            ? t('table.gradeOrBetter', {grade: t(`itemConditions.${lowestGrade}`)})
            : list(draft.conditions.map(id => t(`itemConditions.${id}`)));
        }
        case 'category':
          return draft.category ? t(`categories.${draft.category}`) : '';
        case 'marketplaces':
          return draft.marketplaces.length === MARKETPLACE_IDS.length
            ? t('toolbar.allMarketplaces')
            : list(draft.marketplaces.map(nameOf));
        case 'active':
        case 'auctionEndAlert':
          return t(draft[field] ? 'on' : 'off');
        default:
          return draft[field] === null ? '' : formatYen(draft[field]);
      }
    },
    [t, nameOf],
  );
}
