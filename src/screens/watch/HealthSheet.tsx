import type {MarketplaceStatus} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MarketplaceDot} from '../../components/MarketplaceBadge';
import {Sheet} from '../../components/Sheet';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {formatAgo} from '../../i18n/time';
import {useClock} from '../../stores/clock';
import {useIsStatusCurrent} from '../../stores/marketplaces';
import {space} from '../../theme';

export function useLastChecked({lastCheckedAt}: MarketplaceStatus, formatTime = formatAgo): string {
  const {t} = useTranslation();
  return useClock(now => (lastCheckedAt ? formatTime(lastCheckedAt, now) : t('health.notYet')));
}

const Report = ({marketplace}: {marketplace: MarketplaceStatus}) => {
  const {t} = useTranslation();
  const when = useLastChecked(marketplace);
  const isCurrent = useIsStatusCurrent();
  const {id, name, delayed, delayReason} = marketplace;
  return (
    <View>
      <View style={styles.line}>
        <MarketplaceDot id={id} />
        <Text bold style={styles.name}>
          {name}
        </Text>
        {delayed && <Tag tone="warning" icon="clock-alert-outline" label={t('item.delayed')} />}
        {!delayed && isCurrent && <Tag tone="good" icon="check" label={t('health.onTime')} />}
      </View>
      <View style={styles.detail}>
        <Text variant="detail" color="textMuted">
          {t('health.lastChecked', {when})}
        </Text>
        {delayReason && (
          <Text variant="detail" color="warning">
            {t(`health.reasons.${delayReason}`)}
          </Text>
        )}
      </View>
    </View>
  );
};

interface Props {
  visible: boolean;
  marketplaces: MarketplaceStatus[];
  onClose(): void;
}

export const HealthSheet = ({marketplaces, ...sheet}: Props) => {
  const {t} = useTranslation();
  return (
    <Sheet {...sheet} title={t('health.title')}>
      {marketplaces.map(marketplace => (
        <Report key={marketplace.id} marketplace={marketplace} />
      ))}
      <Text variant="detail" color="textMuted">
        {t('health.promise')}
      </Text>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  name: {flex: 1},
  detail: {paddingLeft: space.lg},
});
