import type {Item} from '@hayamimi/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import {openItemPage} from '../../services/openItemPage';
import {useClock} from '../../stores/clock';
import {disabledStyle, pressedStyle, radius, space, wrappingRowStyle} from '../../theme';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {MarketplaceBadge} from '../MarketplaceBadge';
import {Loading, Skeleton} from '../Skeleton';
import {Text} from '../Text';
import {TimeAgo} from '../TimeAgo';
import {formatPrice, hasEnded} from './itemState';
import {ItemTag} from './ItemTag';
import {Photo} from './Photo';

const PHOTO_SIZE = 96;

interface Props {
  item: Item;
  onPress(): void;
  onLongPress?(): void;
  onOpenPage?(): void;
  percentBelowGoing?: number | null;
  /** The time shown beside the marketplace. By default, when the item was listed. */
  time?: string | null;
  /** Small marks beside the price. */
  marks?: ReactNode;
  /** A line across the bottom of the card. */
  footer?: ReactNode;
}

export const ItemCard = (props: Props) => {
  const {
    item,
    onPress,
    onLongPress,
    percentBelowGoing,
    time = item.listedAt,
    marks,
    footer,
  } = props;
  const {t} = useTranslation();
  const ended = useClock(now => hasEnded(item, now));
  return (
    <Card flush testID="item-card">
      <Pressable
        accessibilityRole="button"
        accessibilityActions={onLongPress && [{name: 'longpress', label: t('item.moreActions')}]}
        onAccessibilityAction={onLongPress}
        onPress={onPress}
        onLongPress={onLongPress}
        style={({pressed}) => pressed && pressedStyle}>
        <View style={styles.body}>
          <Photo url={item.imageUrl} style={[styles.photo, ended && disabledStyle]} />
          <View style={styles.words}>
            <View style={[styles.line, styles.priceLine]}>
              <Text variant="price" color={ended ? 'textMuted' : 'text'}>
                {formatPrice(item.priceJpy)}
              </Text>
              {marks}
              <ItemTag item={item} percentBelowGoing={percentBelowGoing} />
            </View>
            <Text variant="detail" numberOfLines={2} style={styles.title}>
              {item.title}
            </Text>
            <View style={styles.line}>
              <MarketplaceBadge id={item.marketplace} />
              {!!time && <TimeAgo time={time} />}
            </View>
          </View>
        </View>
        {footer}
      </Pressable>
      <IconButton
        icon="open-in-new"
        size={20}
        color="accent"
        label={t('item.open')}
        onPress={() => {
          props.onOpenPage?.();
          void openItemPage(item);
        }}
        style={styles.open}
      />
    </Card>
  );
};

export const ItemSkeletons = ({count = 5}: {count?: number}) => (
  <Loading>
    {Array.from({length: count}, (_, index) => (
      <Card key={index} flush style={styles.body}>
        <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} />
        <View style={styles.skeletonWords}>
          <Skeleton width="45%" height={22} />
          <Skeleton height={14} />
          <Skeleton width="70%" height={14} />
          <Skeleton width="35%" height={18} />
        </View>
      </Card>
    ))}
  </Loading>
);

const styles = StyleSheet.create({
  body: {flexDirection: 'row', gap: space.md, padding: space.md},
  photo: {width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.control},
  words: {flex: 1},
  skeletonWords: {flex: 1, justifyContent: 'space-between'},
  line: wrappingRowStyle,
  priceLine: {paddingRight: space.xl, marginBottom: 2, rowGap: 0},
  title: {flexGrow: 1, marginBottom: space.xs + 2},
  open: {position: 'absolute', top: space.xs, right: 0},
});
