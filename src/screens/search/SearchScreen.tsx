import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {describeFilters} from '../../components/criteria/describeCriteria';
import {FilterSummary} from '../../components/criteria/FilterSummary';
import {FieldError} from '../../components/Field';
import {IconButton} from '../../components/IconButton';
import {SearchOffline, SearchResults} from '../../components/items/SearchResults';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {Toolbar} from '../../components/Toolbar';
import {useIsOffline} from '../../stores/connection';
import {FilterSheet} from './FilterSheet';
import {RecentSearches} from './RecentSearches';
import {NO_FILTERS, useSearchInput} from './useSearchInput';

export const SearchScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offline = useIsOffline();
  const {typed, problem, filters, criteria, type, submit, applyFilters} = useSearchInput();
  const [filtering, setFiltering] = useState(false);
  const filterPhrases = describeFilters(filters);
  const isFiltered = filterPhrases.length > 0;
  const idle = offline ? <SearchOffline /> : <RecentSearches onChoose={submit} />;

  return (
    <Screen
      isTab
      title={
        <SearchBar
          label={t('search.label')}
          value={typed}
          onChange={type}
          onSubmit={() => submit(typed)}
          disabled={offline}
        />
      }
      actions={
        <IconButton
          icon="tune-variant"
          label={t('search.filters')}
          color={isFiltered ? 'onPrimary' : 'text'}
          ground={isFiltered ? 'primary' : 'fill'}
          disabled={offline}
          onPress={() => setFiltering(true)}
        />
      }
      banner={
        (!!problem || isFiltered) && (
          <Toolbar>
            {!!problem && <FieldError>{problem}</FieldError>}
            <FilterSummary phrases={filterPhrases} onClear={() => applyFilters(NO_FILTERS)} />
          </Toolbar>
        )
      }
      footer={
        criteria && (
          <Button
            variant="secondary"
            icon="bell-plus-outline"
            label={t('search.save')}
            onPress={() => navigation.navigate('ConditionEditor', {prefill: criteria})}
          />
        )
      }>
      {criteria ? <SearchResults criteria={criteria} emptyHint={t('search.noneHint')} /> : idle}
      {filtering && (
        <FilterSheet filters={filters} onApply={applyFilters} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
};
