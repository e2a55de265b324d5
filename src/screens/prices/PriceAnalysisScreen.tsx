import {endpoints, isApiError, MINUTE} from '@hayamimi/core';
import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Loading, Skeleton} from '../../components/Skeleton';
import {currentLanguage} from '../../i18n';
import type {ScreenProps} from '../../navigation/routes';
import {api} from '../../services/api';
import {useTier} from '../../stores/account';
import {AnalysisView} from './AnalysisView';
import {CHART_HEIGHT} from './chartLayout';
import {KeywordBar} from './KeywordBar';

export const PriceAnalysisScreen = ({route, navigation}: ScreenProps<'PriceAnalysis'>) => {
  const {t} = useTranslation();
  const {item, keyword, excludeWords, conditions, category} = route.params;
  const query = {keyword, excludeWords, conditions, category, language: currentLanguage()};
  const tier = useTier();
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['priceAnalysis', query, tier],
    queryFn: ({signal}) => api(endpoints.getPriceStats, {query, signal}),
    staleTime: MINUTE,
  });

  const content = () => {
    if (isApiError(error, 'pro_required')) {
      return (
        <EmptyState
          icon="chart-line"
          title={t('errors.pro_required')}
          action={{label: t('settings.upgrade'), onPress: () => navigation.navigate('Paywall')}}
        />
      );
    }
    if (data) {
      return <AnalysisView key={keyword} analysis={data} item={item} />;
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <AnalysisSkeleton />;
  };

  return (
    <Screen
      scroll
      title={t('prices.title')}
      banner={<KeywordBar scope={route.params} onChange={navigation.setParams} />}>
      {data?.incomplete && (
        <Banner
          rounded
          icon="information-outline"
          message={t('prices.incomplete')}
          action={isFetching ? undefined : {label: t('common.retry'), onPress: refetch}}
        />
      )}
      {content()}
    </Screen>
  );
};

const AnalysisSkeleton = () => (
  <Loading>
    <Card>
      <Skeleton width="40%" height={52} />
      <Skeleton height={76} />
      <Skeleton height={CHART_HEIGHT} />
      <Skeleton width="80%" height={16} />
    </Card>
  </Loading>
);
