import type {MarketplaceStatus} from '@hayamimi/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {MarketplaceDot} from '../../components/MarketplaceBadge';
import {Text} from '../../components/Text';
import {Toolbar} from '../../components/Toolbar';
import {Touchable} from '../../components/Touchable';
import {formatAgoShort} from '../../i18n/time';
import {useIsStatusCurrent, useMarketplaces} from '../../stores/marketplaces';
import {BAR_FONT_SCALE, radius, space, themedStyles, TOUCH_TARGET} from '../../theme';
import {HealthSheet, useLastChecked} from './HealthSheet';

const LINE = {variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: BAR_FONT_SCALE} as const;

/** The narrowest window, at the default text size, that fits four marketplaces side by side. */
const FOUR_COLUMN_WIDTH = 350;

const Health = ({marketplace, isNarrow}: {marketplace: MarketplaceStatus; isNarrow: boolean}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const lastChecked = useLastChecked(marketplace, formatAgoShort);
  const isCurrent = useIsStatusCurrent();
  const {id, name, delayed} = marketplace;
  return (
    <View style={[styles.cell, isNarrow && styles.halfWidthCell, delayed && styles.delayed]}>
      <View style={styles.line}>
        <MarketplaceDot id={id} />
        <Text {...LINE} bold style={styles.shrinks}>
          {name}
        </Text>
      </View>
      <View style={styles.line}>
        {!delayed && isCurrent && <Icon name="check" size={12} color="good" />}
        <Text
          {...LINE}
          bold={delayed}
          color={delayed ? 'warning' : 'textMuted'}
          style={styles.shrinks}>
          {delayed ? t('item.delayed') : lastChecked}
        </Text>
      </View>
    </View>
  );
};

/** When each marketplace was last checked, so that silence can be told from a fault. */
export const HealthStrip = () => {
  const styles = useStyles();
  const {t} = useTranslation();
  const marketplaces = useMarketplaces(state => state.marketplaces);
  const [open, setOpen] = useState(false);
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width < FOUR_COLUMN_WIDTH * Math.min(fontScale, BAR_FONT_SCALE);
  return (
    marketplaces.length > 0 && (
      <Toolbar style={styles.toolbar}>
        <Touchable
          testID="health"
          accessibilityHint={t('health.title')}
          onPress={() => setOpen(true)}
          style={[styles.strip, isNarrow && styles.twoRows]}>
          {marketplaces.map(marketplace => (
            <Health key={marketplace.id} marketplace={marketplace} isNarrow={isNarrow} />
          ))}
        </Touchable>
        <HealthSheet visible={open} marketplaces={marketplaces} onClose={() => setOpen(false)} />
      </Toolbar>
    )
  );
};

const useStyles = themedStyles(colors => ({
  toolbar: {paddingHorizontal: space.md},
  strip: {minHeight: TOUCH_TARGET, flexDirection: 'row', gap: 2},
  twoRows: {flexWrap: 'wrap', alignContent: 'stretch'},
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  halfWidthCell: {
    flexBasis: '45%',
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: space.xs,
  },
  delayed: {backgroundColor: colors.warningSoft},
  line: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs},
  shrinks: {flexShrink: 1},
}));
