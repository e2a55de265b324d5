import type {Item, Match} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {timeToFind} from '../../components/items/itemState';
import {Text} from '../../components/Text';
import {formatList} from '../../i18n';
import {formatDateTime} from '../../i18n/time';
import {space} from '../../theme';

const Fact = ({label, value}: {label: string; value: string | null}) => {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.fact}>
      <Text variant="detail" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="detail" style={styles.value}>
        {value ?? t('item.notStated')}
      </Text>
    </View>
  );
};

export const Facts = ({item, match}: {item: Item; match?: Match}) => {
  const {t} = useTranslation();
  const {itemCondition, category, listedAt, endsAt} = item;
  const span = match && timeToFind(match);
  return (
    <Card style={styles.card}>
      {item.format === 'auction' && (
        <Fact label={t('item.ends')} value={endsAt && formatDateTime(endsAt)} />
      )}
      <Fact
        label={t('item.itemCondition')}
        value={itemCondition && t(`core.itemConditions.${itemCondition}`)}
      />
      <Fact label={t('item.category')} value={category && t(`core.categories.${category}`)} />
      <Fact label={t('item.listed')} value={listedAt && formatDateTime(listedAt)} />
      {!!span && <Fact label={t('item.found')} value={t('item.afterListing', {span})} />}
      {match && <Fact label={t('item.matched')} value={formatList(match.keywords)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.md},
  fact: {flexDirection: 'row', gap: space.md},
  label: {flex: 2},
  value: {flex: 3},
});
