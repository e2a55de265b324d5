import type {PriceAnalysis} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Group} from '../../components/Group';
import {formatPrice} from '../../components/items/itemState';
import {Photo} from '../../components/items/Photo';
import {MarketplaceBadge} from '../../components/MarketplaceBadge';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {openItemPage} from '../../services/openItemPage';
import {radius, space} from '../../theme';
import {formatDay} from './formatDay';

export const RecentSales = ({sales}: {sales: PriceAnalysis['recentSales']}) => {
  const {t} = useTranslation();
  return (
    <Group title={t('prices.recentSales')}>
      {sales.map(({item, soldAt}) => (
        <Touchable
          key={item.id}
          role="link"
          accessibilityHint={t('item.open')}
          onPress={() => openItemPage(item)}
          style={styles.sale}>
          <Photo url={item.imageUrl} style={styles.photo} />
          <View style={styles.words}>
            <View style={styles.line}>
              <Text bold style={styles.price}>
                {formatPrice(item.priceJpy)}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatDay(soldAt)}
              </Text>
              <MarketplaceBadge id={item.marketplace} />
            </View>
            <Text variant="detail" color="textMuted" numberOfLines={1}>
              {item.title}
            </Text>
          </View>
        </Touchable>
      ))}
    </Group>
  );
};

const styles = StyleSheet.create({
  sale: {flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md},
  photo: {width: 52, height: 52, borderRadius: radius.control},
  words: {flex: 1, gap: space.xs},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
  price: {flexGrow: 1},
});
