import type {MarketplaceId} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {formatList} from '../../i18n';
import {marketplaceName} from '../../stores/marketplaces';
import {Banner} from '../Banner';

export const skippedIn = (asked: {id: MarketplaceId; skipped: boolean}[]): MarketplaceId[] => [
  ...new Set(asked.filter(each => each.skipped).map(each => each.id)),
];

/** Says whose items are missing, so that a failure never reads as an empty result. */
export const SkippedBanner = ({ids, onRetry}: {ids: MarketplaceId[]; onRetry(): void}) => {
  const {t} = useTranslation();
  const names = formatList(ids.map(id => marketplaceName(id)));
  return (
    ids.length > 0 && (
      <Banner
        rounded
        icon="clock-alert-outline"
        message={t('search.skipped', {names, count: ids.length})}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    )
  );
};
