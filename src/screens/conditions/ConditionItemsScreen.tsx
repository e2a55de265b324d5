import {criteriaOf} from '@hayamimi/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeFilters} from '../../components/criteria/describeCriteria';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {SearchResults} from '../../components/items/SearchResults';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {Text} from '../../components/Text';
import {Toggle} from '../../components/Toggle';
import {Toolbar} from '../../components/Toolbar';
import {openPriceTrend} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/routes';
import {setConditionActive, useCondition} from '../../stores/conditions';
import {BAR_FONT_SCALE, space} from '../../theme';
import {ConditionMatches} from './ConditionMatches';
import {RefusalBanner} from './RefusalBanner';

const SECTIONS = ['matches', 'onSale'] as const;

export const ConditionItemsScreen = ({route, navigation}: ScreenProps<'ConditionItems'>) => {
  const {t} = useTranslation();
  const {conditionId, section = 'matches'} = route.params;
  const condition = useCondition(conditionId);
  const criteria = useMemo(() => condition && criteriaOf(condition), [condition]);
  const show = (next: typeof section) => navigation.setParams({section: next});

  if (!condition || !criteria) {
    return (
      <Screen title={t('watch.conditions')} banner={<RefusalBanner />} scroll>
        <EmptyState icon="bell-remove-outline" title={t('conditions.gone')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={condition.keyword}
      actions={
        <>
          <IconButton
            icon="chart-line"
            label={t('item.priceTrend')}
            onPress={() => openPriceTrend(criteria)}
          />
          <IconButton
            icon="pencil-outline"
            label={t('editor.editTitle')}
            onPress={() => navigation.navigate('ConditionEditor', {conditionId})}
          />
        </>
      }>
      <Toolbar style={styles.toolbar}>
        <View style={styles.state}>
          <View style={styles.words}>
            <Text variant="detail" bold color={condition.active ? 'good' : 'textMuted'}>
              {t(condition.active ? 'editor.active' : 'conditions.paused')}
              {condition.waiting && (
                <Text variant="detail" bold color="warning">{` · ${t('conditions.waiting')}`}</Text>
              )}
            </Text>
            <Text
              variant="detail"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_FONT_SCALE}>
              {describeFilters(criteria).join(' · ') || t('criteria.unfiltered')}
            </Text>
          </View>
          <Toggle
            label={t('conditions.toggle', {keyword: condition.keyword})}
            value={condition.active}
            onChange={active => setConditionActive(conditionId, active)}
          />
        </View>
        <Segments
          options={SECTIONS}
          value={section}
          labelOf={each => t(`conditions.${each}`)}
          onChange={show}
        />
      </Toolbar>
      <RefusalBanner />
      {section === 'matches' ? (
        <ConditionMatches condition={condition} scope={criteria} onBrowse={() => show('onSale')} />
      ) : (
        <SearchResults criteria={criteria} emptyHint={t('conditions.noneOnSale')} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  toolbar: {gap: space.md},
  state: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});
