import {criteriaKey} from '@hayamimi/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useConditions} from '../../stores/conditions';
import {useSettledCriteria} from './useSettledCriteria';

export const DuplicateWarning = ({ownId}: {ownId: string}) => {
  const {t} = useTranslation();
  const criteria = useSettledCriteria();
  const list = useConditions(state => state.list);

  const twin = useMemo(() => {
    const key = criteria && criteriaKey(criteria);
    // The prices rule out most conditions before the costlier folding.
    return list.find(
      each =>
        each.id !== ownId &&
        each.priceMin === criteria?.priceMin &&
        each.priceMax === criteria.priceMax &&
        criteriaKey(each) === key,
    );
  }, [criteria, list, ownId]);

  return (
    twin && (
      <Banner
        rounded
        icon="content-duplicate"
        message={t('editor.duplicate', {keyword: twin.keyword})}
      />
    )
  );
};
