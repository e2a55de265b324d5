import {formatYen, percentBelowGoingPrice, type Item, type PriceStat} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Photo} from '../../components/items/Photo';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {radius, space, themedStyles} from '../../theme';
import {priceRange} from './chartLayout';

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
  const styles = useStyles();
  const {t} = useTranslation();
  const {low, high} = priceRange(weeks);
  const positionOf = (amount: number) => {
    const share = high > low ? (amount - low) / (high - low) : 0.5 + Math.sign(amount - low);
    return `${100 * Math.max(0, Math.min(1, share))}%` as const;
  };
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
      <View>
        <View style={styles.track}>
          <View style={[styles.cheaper, {width: positionOf(goingPrice)}]} />
          <View style={[styles.marker, {left: positionOf(price)}]} />
        </View>
        <View style={styles.ends}>
          <Text variant="caption" color="textMuted">
            {`${t('prices.series.min')} ${formatYen(low)}`}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${t('prices.series.max')} ${formatYen(high)}`}
          </Text>
        </View>
      </View>
    </Card>
  );
};

const MARKER = 20;

const useStyles = themedStyles(colors => ({
  item: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  photo: {width: 68, height: 68, borderRadius: radius.control},
  words: {flex: 1, alignItems: 'flex-start'},
  track: {
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  cheaper: {height: 6, borderRadius: radius.pill, backgroundColor: colors.good},
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  ends: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
}));
