import {formatYen, type PriceStat} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {radius, space, themedStyles, useTheme} from '../../theme';
import {SERIES} from './chartLayout';

/** Names the three lines, and gives their prices in the chosen week. */
export const WeekReadout = ({caption, stat}: {caption: string; stat: PriceStat | undefined}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <View style={styles.readout}>
      <View style={styles.heading}>
        <Text variant="caption" bold>
          {caption}
        </Text>
        <Icon name="gesture-swipe-horizontal" size={18} />
      </View>
      <View style={styles.columns}>
        {SERIES.map(({key, color}) => (
          <View key={key} accessible style={styles.column}>
            <View style={styles.name}>
              <View style={[styles.swatch, {backgroundColor: colors[color]}]} />
              <Text variant="caption" color="textMuted">
                {t(`prices.series.${key}`)}
              </Text>
            </View>
            <Text bold>{stat ? formatYen(stat[key]) : '–'}</Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  readout: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  heading: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
  columns: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  column: {minWidth: '30%', flexGrow: 1},
  name: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  swatch: {width: 14, height: 4, borderRadius: radius.pill},
}));
