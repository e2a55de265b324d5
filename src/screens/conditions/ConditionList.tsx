import {ACTIVE_LIMIT, fold, splitKeyword} from '@hayamimi/core';
import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RefreshBanner} from '../../components/Banner';
import {CardList, ListHeading} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {SearchBar} from '../../components/SearchBar';
import {Tag} from '../../components/Tag';
import {Toolbar} from '../../components/Toolbar';
import {useTier} from '../../stores/account';
import {
  refreshConditions,
  useActiveCount,
  useConditions,
  useEditQueue,
  type ConditionView,
} from '../../stores/conditions';
import {space} from '../../theme';
import {ConditionRow, ConditionSkeletons} from './ConditionRow';
import {NoConditions} from './NoConditions';

/** Folded as alerts are, but with no word edges, since the last word is still being typed. */
function narrow(conditions: ConditionView[], filter: string): ConditionView[] {
  const words = splitKeyword(filter).map(word => fold(word).text);
  return words.length === 0
    ? conditions
    : conditions.filter(({keyword}) => words.every(word => fold(keyword).text.includes(word)));
}

const renderRow = ({item}: {item: ConditionView}) => <ConditionRow condition={item} />;

const Heading = () => {
  const {t} = useTranslation();
  const label = t('conditions.activeCount', {
    active: useActiveCount(),
    limit: ACTIVE_LIMIT[useTier()],
  });
  const count = useEditQueue(({edits}) => edits.filter(edit => edit.waiting).length);
  return (
    <ListHeading label={label}>
      {count > 0 && (
        <Tag tone="warning" icon="cloud-upload-outline" label={t('conditions.queued', {count})} />
      )}
    </ListHeading>
  );
};

export const ConditionList = ({banners}: {banners: ReactNode}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {list, isLoaded, error} = useConditions();
  const [filter, setFilter] = useState('');
  const applied = useDeferredValue(filter);
  const rows = useMemo(() => narrow(list, applied), [list, applied]);

  const create = () => {
    setFilter('');
    navigation.navigate('ConditionEditor');
  };

  const emptyState =
    list.length > 0 ? (
      <EmptyState
        icon="filter-off-outline"
        title={t('conditions.filteredOut')}
        action={{label: t('conditions.showAll'), onPress: () => setFilter('')}}
      />
    ) : (
      <NoConditions skeleton={<ConditionSkeletons />} />
    );

  return (
    <>
      <Toolbar style={styles.toolbar}>
        <View style={styles.filter}>
          <SearchBar
            icon="filter-variant"
            label={t('conditions.filter')}
            value={filter}
            onChange={setFilter}
          />
        </View>
        <IconButton
          icon="plus"
          color="onPrimary"
          ground="primary"
          label={t('editor.createTitle')}
          onPress={create}
        />
      </Toolbar>
      <RefreshBanner error={(isLoaded || list.length > 0) && error} onRetry={refreshConditions} />
      {banners}
      <CardList
        testID="conditions"
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={list.length > 0 ? Heading : null}
        ListEmptyComponent={emptyState}
        onRefresh={refreshConditions}
      />
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', gap: space.sm},
  filter: {flex: 1},
});
