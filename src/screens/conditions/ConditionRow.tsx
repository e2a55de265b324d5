import {MARKETPLACE_IDS} from '@hayamimi/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {describePriceRange} from '../../components/criteria/describeCriteria';
import {Icon} from '../../components/Icon';
import {AllMarketplacesBadge, MarketplaceBadge} from '../../components/MarketplaceBadge';
import {Loading, Skeleton} from '../../components/Skeleton';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {Toggle} from '../../components/Toggle';
import {Touchable} from '../../components/Touchable';
import {formatAgo} from '../../i18n/time';
import {navigationRef} from '../../navigation/navigationRef';
import {useClock} from '../../stores/clock';
import {setConditionActive, type ConditionView} from '../../stores/conditions';
import {space} from '../../theme';

const LastMatch = ({at}: {at: string | null}) => {
  const {t} = useTranslation();
  const when = useClock(now => at && formatAgo(at, now));
  return (
    <Text variant="caption" color="textMuted" style={styles.lastMatch}>
      {when ? t('conditions.lastMatch', {when}) : t('conditions.noMatchYet')}
    </Text>
  );
};

export const ConditionRow = memo(({condition}: {condition: ConditionView}) => {
  const {t} = useTranslation();
  const {id, keyword, marketplaces, active} = condition;
  return (
    <Card flush testID="condition-card">
      <Touchable
        onPress={() => navigationRef.navigate('ConditionItems', {conditionId: id})}
        style={styles.body}>
        <View style={styles.words}>
          <Text bold color={active ? 'text' : 'textMuted'} numberOfLines={2}>
            {keyword}
          </Text>
          <Text variant="detail" color="textMuted">
            {describePriceRange(condition)}
          </Text>
        </View>
        <View style={styles.tags}>
          {marketplaces.length === MARKETPLACE_IDS.length ? (
            <AllMarketplacesBadge />
          ) : (
            marketplaces.map(each => <MarketplaceBadge key={each} id={each} />)
          )}

          {condition.waiting && (
            <Tag tone="warning" icon="cloud-upload-outline" label={t('conditions.waiting')} />
          )}
        </View>
        <View style={styles.tags}>
          <LastMatch at={condition.lastMatchAt} />
          {condition.auctionEndAlert && (
            <>
              <Icon name="gavel" size={14} />
              <Text variant="caption" color="textMuted">
                {t('conditions.endAlert')}
              </Text>
            </>
          )}
        </View>
      </Touchable>
      <Toggle
        label={t('conditions.toggle', {keyword})}
        value={active}
        onChange={value => setConditionActive(id, value)}
        style={styles.toggle}
      />
    </Card>
  );
});

export const ConditionSkeletons = () => (
  <Loading>
    {Array.from({length: 5}, (_, index) => (
      <Card key={index} flush style={styles.body}>
        <Skeleton width="55%" height={22} />
        <Skeleton width="35%" height={16} />
        <Skeleton width="70%" height={22} />
      </Card>
    ))}
  </Loading>
);

const styles = StyleSheet.create({
  body: {paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs + 2},
  words: {paddingRight: 64},
  tags: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs},
  lastMatch: {flexGrow: 1},
  toggle: {position: 'absolute', top: 0, right: 0, padding: space.lg},
});
