import {formatYen} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {radius, space, themedStyles} from '../../theme';

const POINTER = 32;

interface Props {
  price: number;
  low: number;
  goingPrice: number;
  high: number;
}

/** Points at a price, on a scale with the going price in its middle. */
export const PriceScale = ({price, low, goingPrice, high}: Props) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const distance = price - goingPrice;
  const toEnd = distance < 0 ? goingPrice - low : high - goingPrice;
  const percent = 50 + (50 * distance) / Math.max(toEnd, Math.abs(distance), 1);
  const marks = [
    {name: t('prices.series.min'), amount: low, textAlign: 'left'},
    {name: t('prices.going'), amount: goingPrice, textAlign: 'center'},
    {name: t('prices.series.max'), amount: high, textAlign: 'right'},
  ] as const;
  return (
    <View style={styles.scale}>
      <View style={styles.row}>
        <View style={[styles.half, styles.cheaper]} />
        <View style={[styles.half, styles.dearer]} />
        <View style={[styles.pointer, {left: `${percent}%`}]}>
          <Icon name="menu-down" size={POINTER} color="text" />
        </View>
      </View>
      <View style={styles.row}>
        {marks.map(({name, amount, textAlign}) => (
          <Text key={name} variant="caption" color="textMuted" style={[styles.mark, {textAlign}]}>
            {`${name}\n${formatYen(amount)}`}
          </Text>
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  scale: {gap: space.xs, paddingTop: space.xs},
  row: {flexDirection: 'row', gap: space.xs},
  half: {flex: 1, height: 8, borderRadius: radius.pill, opacity: 0.7},
  cheaper: {backgroundColor: colors.good},
  dearer: {backgroundColor: colors.error},
  pointer: {position: 'absolute', bottom: -2, width: POINTER, marginLeft: -POINTER / 2},
  mark: {flex: 1},
}));
