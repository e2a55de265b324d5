import type {Item, Match} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {formatPrice} from '../../components/items/itemState';
import {ItemTag} from '../../components/items/ItemTag';
import {MarketplaceBadge} from '../../components/MarketplaceBadge';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {TimeAgo} from '../../components/TimeAgo';
import {space, wrappingRowStyle} from '../../theme';
import {Gallery} from './Gallery';

export const Headline = ({item, match}: {item: Item; match?: Match}) => {
  const {t} = useTranslation();
  // The percentage was worked out for the price in the feed, which may have changed since.
  const percent = match?.item.priceJpy === item.priceJpy ? match.percentBelowGoing : null;
  return (
    <Card flush>
      <Gallery urls={item.imageUrls.length > 0 ? item.imageUrls : [item.imageUrl]} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="headline">{formatPrice(item.priceJpy)}</Text>
          {item.format === 'auction' && item.bidCount !== null && (
            <Text variant="detail" color="textMuted">
              {t('item.bids', {count: item.bidCount})}
            </Text>
          )}
          <ItemTag item={item} percentBelowGoing={percent} />
        </View>
        <Text selectable>{item.title}</Text>
        <View style={styles.line}>
          <MarketplaceBadge id={item.marketplace} />
          {item.itemCondition && <Tag label={t(`core.itemConditions.${item.itemCondition}`)} />}
          {item.listedAt !== null && <TimeAgo time={item.listedAt} />}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  words: {padding: space.lg, paddingTop: space.md, gap: space.sm},
  line: wrappingRowStyle,
});
