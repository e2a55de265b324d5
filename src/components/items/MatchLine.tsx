import type {Match} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatList} from '../../i18n';
import {useIsUnread} from '../../stores/unread';
import {radius, space, themedStyles} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {timeToFind} from './itemState';

/** Why an item is in the feed: the conditions it met, and how soon it was found. */
export const MatchLine = ({match}: {match: Match}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const unread = useIsUnread(match);
  const span = timeToFind(match);
  const note =
    match.kind === 'auction_ending' ? t('item.endingAlert') : span && t('item.foundIn', {span});
  return (
    <View style={styles.line}>
      {unread ? (
        <View role="img" aria-label={t('item.unread')} style={styles.dot} />
      ) : (
        <Icon name="bell-outline" size={14} />
      )}
      <Text
        variant="caption"
        bold
        color={unread ? 'accentText' : 'textMuted'}
        numberOfLines={2}
        style={styles.keywords}>
        {formatList(match.keywords)}
      </Text>
      {!!note && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    marginHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  dot: {
    width: 10,
    height: 10,
    margin: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  keywords: {flex: 1},
  note: {maxWidth: '55%'},
}));
