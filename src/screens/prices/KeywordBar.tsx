import {keywordSchema, MARKETPLACE_IDS} from '@hayamimi/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {wordProblem} from '../../components/criteria/conditionForm';
import {describeFilters} from '../../components/criteria/describeCriteria';
import {FilterSummary} from '../../components/criteria/FilterSummary';
import {FieldError} from '../../components/Field';
import {SearchBar} from '../../components/SearchBar';
import {Toolbar} from '../../components/Toolbar';
import type {PriceScope} from '../../navigation/routes';
import {space} from '../../theme';

const NO_FILTERS = {excludeWords: [], conditions: [], category: null};
const EVERY_SALE = {priceMin: null, priceMax: null, marketplaces: MARKETPLACE_IDS};

interface Props {
  scope: PriceScope;
  onChange(change: Partial<PriceScope>): void;
}

export const KeywordBar = ({scope, onChange}: Props) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(scope.keyword);
  const [problem, setProblem] = useState<string>();
  const filters = describeFilters({...NO_FILTERS, ...scope, ...EVERY_SALE});

  const submit = () => {
    const keyword = keywordSchema.safeParse(typed);
    setProblem(keyword.error?.issues[0]?.message);
    if (keyword.success) {
      onChange({keyword: keyword.data});
    }
  };

  return (
    <Toolbar style={styles.bar}>
      <SearchBar label={t('prices.keyword')} value={typed} onChange={setTyped} onSubmit={submit} />
      {!!problem && <FieldError>{wordProblem(problem)}</FieldError>}
      <FilterSummary phrases={filters} onClear={() => onChange(NO_FILTERS)} />
    </Toolbar>
  );
};

const styles = StyleSheet.create({
  bar: {gap: space.xs},
});
