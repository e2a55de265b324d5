import {UnreachableError, type Item} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {Banner, RefreshBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {useFavouriteAction} from '../../components/items/useFavouriteAction';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Loading, Skeleton} from '../../components/Skeleton';
import {Tag} from '../../components/Tag';
import {openPriceTrend} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/routes';
import {openItemPage} from '../../services/openItemPage';
import {useTier} from '../../stores/account';
import {useIsOffline} from '../../stores/connection';
import {Facts} from './Facts';
import {Headline} from './Headline';
import {priceScopeOf} from './priceScope';
import {useItem} from './useItem';

const Heart = ({item}: {item: Item}) => <IconButton {...useFavouriteAction(item)} />;

const NotLoaded = ({error, isGone, refetch}: ReturnType<typeof useItem>) => {
  const {t} = useTranslation();
  const offline = useIsOffline();
  if (isGone) {
    return (
      <EmptyState icon="tag-off-outline" title={t('item.goneTitle')} hint={t('item.goneHint')} />
    );
  }
  return error || offline ? (
    <ErrorState error={error ?? new UnreachableError('offline')} onRetry={refetch} />
  ) : (
    <Loading>
      <Card>
        <Skeleton height={240} />
        <Skeleton width="40%" height={28} />
        <Skeleton height={18} />
        <Skeleton width="65%" height={18} />
      </Card>
    </Loading>
  );
};

export const ItemScreen = ({route: {params}}: ScreenProps<'ItemDetail'>) => {
  const {t} = useTranslation();
  const tier = useTier();
  const reading = useItem(params);
  const {item, match, error, isGone, isStale, refetch} = reading;

  if (!item) {
    return (
      <Screen scroll title={t('item.title')}>
        <NotLoaded {...reading} />
      </Screen>
    );
  }

  return (
    <Screen
      scroll
      title={t('item.title')}
      actions={<Heart item={item} />}
      banner={
        isStale ? (
          <Banner
            icon="clock-alert-outline"
            message={t('item.stale')}
            action={{label: t('common.retry'), onPress: refetch}}
          />
        ) : (
          <RefreshBanner error={!isGone && error} onRetry={refetch} />
        )
      }
      footer={
        <Button icon="open-in-new" label={t('item.open')} onPress={() => openItemPage(item)} />
      }>
      <Headline key={item.id} item={item} match={match} />
      <Card flush>
        <Row
          icon="chart-line"
          label={t('item.priceTrend')}
          hint={t('item.priceTrendHint')}
          trailing={tier === 'free' && <Tag tone="accent" label={t('item.pro')} />}
          chevron
          onPress={() => openPriceTrend(params.scope ?? priceScopeOf(item, match), item)}
        />
      </Card>
      <Facts item={item} match={match} />
    </Screen>
  );
};
