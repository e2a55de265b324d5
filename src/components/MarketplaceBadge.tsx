import {MARKETPLACE_IDS, type MarketplaceId} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findMarketplace, marketplaceName, useMarketplaces} from '../stores/marketplaces';
import {pillStyle, radius, themedStyles} from '../theme';
import {Text} from './Text';

export const MarketplaceDot = ({id}: {id: MarketplaceId}) => {
  const backgroundColor = useMarketplaces(state => findMarketplace(id, state)?.color);
  return <View style={[useStyles().dot, !!backgroundColor && {backgroundColor}]} />;
};

/** The operator chooses a marketplace's colour, so it is a dot and never the ground for text. */
export const MarketplaceBadge = ({id, ...given}: {id: MarketplaceId; delayed?: boolean}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const name = useMarketplaces(state => marketplaceName(id, state));
  const delayed = useMarketplaces(state => given.delayed ?? findMarketplace(id, state)?.delayed);
  return (
    <View style={[styles.badge, delayed && styles.delayed]}>
      <MarketplaceDot id={id} />
      <Text variant="caption" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {delayed && (
        <Text variant="caption" bold color="warning">
          {t('item.delayed')}
        </Text>
      )}
    </View>
  );
};

export const AllMarketplacesBadge = () => {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.badge}>
      <View style={styles.dots}>
        {MARKETPLACE_IDS.map(id => (
          <MarketplaceDot key={id} id={id} />
        ))}
      </View>
      <Text variant="caption">{t('criteria.allMarketplaces')}</Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  badge: {...pillStyle, backgroundColor: colors.fill},
  delayed: {backgroundColor: colors.warningSoft},
  dot: {width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.outline},
  dots: {flexDirection: 'row', gap: 1},
  name: {flexShrink: 1},
}));
