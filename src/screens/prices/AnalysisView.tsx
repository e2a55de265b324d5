import {formatYen, type Item, type PriceAnalysis} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Divider} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {space} from '../../theme';
import {ItemPosition} from './ItemPosition';
import {PriceChart} from './PriceChart';
import {RecentSales} from './RecentSales';

export const AnalysisView = ({analysis, item}: {analysis: PriceAnalysis; item?: Item}) => {
  const {weeks, goingPrice, sampleSize, summary, recentSales} = analysis;
  const {t} = useTranslation();
  return (
    <>
      {weeks.length === 0 ? (
        <EmptyState
          icon="chart-line-variant"
          title={t('prices.notEnough')}
          hint={t('prices.notEnoughHint')}
        />
      ) : (
        <Card>
          <View style={styles.heading}>
            {goingPrice !== null && (
              <View accessible>
                <Text variant="detail" color="textMuted">
                  {t('prices.going')}
                </Text>
                <Text variant="headline">{formatYen(goingPrice)}</Text>
              </View>
            )}
            <Tag label={t('prices.sample', {count: sampleSize})} />
          </View>
          <PriceChart analysis={analysis} />
          <Divider />
          <Text variant="detail">{summary}</Text>
        </Card>
      )}
      {item && item.priceJpy !== null && !!goingPrice && weeks.length > 0 && (
        <ItemPosition item={item} price={item.priceJpy} goingPrice={goingPrice} weeks={weeks} />
      )}
      {recentSales.length > 0 && <RecentSales sales={recentSales} />}
    </>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
