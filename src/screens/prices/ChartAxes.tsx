import {formatYen} from '@hayamimi/core';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {BAR_FONT_SCALE, typeScale} from '../../theme';
import {CHART_HEIGHT, type ChartLayout, type ChartWeek} from './chartLayout';
import {formatDay} from './formatDay';

const WEEKS_PER_LABEL = 3;
const LABEL_WIDTH = 64;

export const PriceAxis = ({ticks}: Pick<ChartLayout, 'ticks'>) => (
  <View aria-hidden style={styles.prices}>
    {ticks.map(price => (
      <Text key={price} variant="caption" color="textMuted" maxFontSizeMultiplier={BAR_FONT_SCALE}>
        {formatYen(price)}
      </Text>
    ))}
  </View>
);

export const WeekAxis = ({weeks, xOf}: {weeks: ChartWeek[]} & Pick<ChartLayout, 'xOf'>) => (
  <View style={styles.weeks}>
    {weeks.map(
      ({start}, index) =>
        index % WEEKS_PER_LABEL === 1 && (
          <Text
            key={start}
            variant="caption"
            color="textMuted"
            centered
            allowFontScaling={false}
            style={[styles.week, {left: xOf(index) - LABEL_WIDTH / 2}]}>
            {formatDay(start)}
          </Text>
        ),
    )}
  </View>
);

const styles = StyleSheet.create({
  prices: {
    height: CHART_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  weeks: {height: typeScale.caption.lineHeight},
  week: {position: 'absolute', width: LABEL_WIDTH},
});
