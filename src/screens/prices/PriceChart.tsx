import {formatYen, type PriceAnalysis} from '@hayamimi/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {space} from '../../theme';
import {PriceAxis, WeekAxis} from './ChartAxes';
import {ChartCanvas} from './ChartCanvas';
import {layOutChart, SERIES} from './chartLayout';
import {formatDay} from './formatDay';
import {WeekReadout} from './WeekReadout';

const STEPS = [{name: 'increment'}, {name: 'decrement'}];

export const PriceChart = ({analysis}: {analysis: PriceAnalysis}) => {
  const {t} = useTranslation();
  const weeks = analysis.weekStarts.map(start => ({
    start,
    stat: analysis.weeks.find(stat => stat.weekStart === start),
  }));
  const [width, setWidth] = useState(0);
  const [selected, setSelected] = useState(weeks.map(week => !!week.stat).lastIndexOf(true));
  const layout = layOutChart(weeks, width);

  const select = (index: number) => setSelected(Math.max(0, Math.min(weeks.length - 1, index)));
  const follow = ({nativeEvent}: GestureResponderEvent) =>
    select(layout.indexAt(nativeEvent.locationX));

  const week = weeks[selected];
  if (!week) {
    return null;
  }
  const {stat} = week;
  const caption = `${t('prices.weekOf', {day: formatDay(week.start)})} · ${
    stat ? t('prices.sales', {count: stat.sampleSize}) : t('prices.noSales')
  }`;
  const spokenPrices = stat
    ? SERIES.map(({key}) => `${t(`prices.series.${key}`)} ${formatYen(stat[key])}`)
    : [];

  return (
    <View style={styles.chart}>
      <WeekReadout caption={caption} stat={stat} />
      <View style={styles.axes}>
        <PriceAxis ticks={layout.ticks} />
        <View
          accessible
          // `role="slider"` sets no trait on iOS, so VoiceOver could not change the week.
          accessibilityRole="adjustable"
          aria-label={t('prices.chart')}
          aria-valuenow={selected}
          aria-valuetext={[caption, ...spokenPrices].join(', ')}
          accessibilityActions={STEPS}
          onAccessibilityAction={({nativeEvent}) =>
            select(selected + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
          style={styles.plot}>
          {width > 0 && (
            <View style={styles.drawing}>
              <ChartCanvas weeks={weeks} layout={layout} width={width} selected={selected} />
              <WeekAxis weeks={weeks} xOf={layout.xOf} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: space.md},
  axes: {flexDirection: 'row', gap: space.sm},
  plot: {flex: 1, userSelect: 'none'},
  // A touch is measured from the view that it lands on, which must be the plot.
  drawing: {pointerEvents: 'none'},
});
