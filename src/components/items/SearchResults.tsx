import {SEARCH_SORTS, type Item, type SearchSort} from '@hayamimi/core';
import {hashKey} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOffline} from '../../stores/connection';
import {space} from '../../theme';
import {CardList} from '../CardList';
import {Chip, ChipGroup} from '../Chip';
import {EmptyState, ErrorState} from '../EmptyState';
import {MarketplaceBadge} from '../MarketplaceBadge';
import {ItemSkeletons} from './ItemCard';
import {ItemRow} from './ItemRow';
import {SkippedBanner} from './SkippedBanner';
import {useSearch, type SearchCriteria} from './useSearch';

export const SearchOffline = () => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('common.offline')}
      hint={t('search.offlineHint')}
    />
  );
};

/** What the marketplaces have on sale now, merged into one list. */
export const SearchResults = ({
  criteria,
  emptyHint,
}: {
  criteria: SearchCriteria;
  emptyHint: string;
}) => {
  const {t} = useTranslation();
  const [sort, setSort] = useState<SearchSort>('newest');
  const {items, error, asked, skipped, more, restart} = useSearch(criteria, sort);
  const renderRow = useCallback(
    ({item}: {item: Item}) => <ItemRow item={item} scope={criteria} />,
    [criteria],
  );

  if (useIsOffline()) {
    return <SearchOffline />;
  }

  const renderEmpty = () => {
    if (!items) {
      return error ? <ErrorState error={error} onRetry={restart} /> : <ItemSkeletons />;
    }
    if (skipped.length > 0) {
      return (
        <EmptyState
          icon="clock-alert-outline"
          tone="warning"
          title={t('search.incomplete')}
          hint={t('search.incompleteHint')}
        />
      );
    }
    return more ? (
      <EmptyState icon="magnify" title={t('search.noneYet')} />
    ) : (
      <EmptyState icon="magnify-close" title={t('search.none')} hint={emptyHint} />
    );
  };

  return (
    <CardList
      // A new search starts at the top, not at the scroll offset of the last one.
      key={hashKey([criteria, sort])}
      testID="results"
      data={items}
      renderItem={renderRow}
      ListEmptyComponent={renderEmpty()}
      onRefresh={restart}
      more={more}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.controls}>
            <ChipGroup label={t('search.sort')}>
              {SEARCH_SORTS.map(each => (
                <Chip
                  key={each}
                  role="radio"
                  label={t(`search.${each}`)}
                  selected={each === sort}
                  onPress={() => setSort(each)}
                />
              ))}
            </ChipGroup>
            {asked.map(({id, delayed}) => delayed && <MarketplaceBadge key={id} id={id} delayed />)}
          </View>
          <SkippedBanner ids={skipped} onRetry={restart} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {marginTop: -space.xs, marginBottom: space.sm, gap: space.sm},
  controls: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm},
});
