import {formatYen, percentBelowGoingPrice, type Item, type PriceStat} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Photo} from '../../components/items/Photo';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {radius, space} from '../../theme';
import {priceRange} from './chartLayout';
import {PriceScale} from './PriceScale';

interface Props {
  item: Item;
  price: number;
  goingPrice: number;
  weeks: PriceStat[];
}

const Verdict = ({item, price, goingPrice}: Props) => {
  const {t} = useTranslation();
  const below = percentBelowGoingPrice(item, goingPrice);
  const above = Math.floor(((price - goingPrice) * 100) / goingPrice);
  if (item.format === 'auction') {
    return <Tag icon="gavel" label={t('prices.bidNotFinal')} />;
  }
  if (below !== null) {
    return <Tag tone="good" icon="arrow-down" label={t('prices.below', {percent: below})} />;
  }
  return above >= 1 ? (
    <Tag tone="warning" icon="arrow-up" label={t('prices.above', {percent: above})} />
  ) : (
    <Tag tone="accent" label={t('prices.atGoing')} />
  );
};

/** Where one item's price sits between the cheapest and the dearest sale. */
export const ItemPosition = (props: Props) => {
  const {item, price, goingPrice, weeks} = props;
  const {t} = useTranslation();
  return (
    <Card>
      <View style={styles.item}>
        <Photo url={item.imageUrl} style={styles.photo} />
        <View style={styles.words}>
          <Text variant="caption" color="textMuted">
            {t('prices.thisItem')}
          </Text>
          <Text variant="price">{formatYen(price)}</Text>
          <Verdict {...props} />
        </View>
      </View>
      <PriceScale price={price} goingPrice={goingPrice} {...priceRange(weeks)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  photo: {width: 68, height: 68, borderRadius: radius.control},
  words: {flex: 1, alignItems: 'flex-start'},
});
