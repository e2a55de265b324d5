import type {Item} from '@hayamimi/core';
import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';
import {formatPrice} from '../../components/items/itemState';
import {Photo} from '../../components/items/Photo';
import {Loading, Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {PriceScope} from '../../navigation/routes';
import {disabledStyle, radius, space} from '../../theme';

const PHOTO_SIZE = 60;

interface Props {
  items: Item[];
  scope: PriceScope;
  excluded?: boolean;
}

export const PreviewShelf = ({items, scope, excluded}: Props) => {
  const navigation = useNavigation();
  return (
    items.length > 0 && (
      <ScrollView
        horizontal
        testID={excluded ? 'excluded' : 'matching'}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.shelf}
        contentContainerStyle={styles.tiles}>
        {items.map(item => (
          <Touchable
            key={item.id}
            onPress={() => navigation.navigate('ItemDetail', {itemId: item.id, item, scope})}
            style={styles.tile}>
            <Photo url={item.imageUrl} style={[styles.photo, excluded && disabledStyle]} />
            <View style={styles.words}>
              <Text bold color={excluded ? 'textMuted' : 'text'} style={excluded && styles.struck}>
                {formatPrice(item.priceJpy)}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {item.title}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    )
  );
};

export const ShelfSkeleton = () => (
  <Loading>
    <Skeleton width="50%" height={16} />
    <Skeleton height={PHOTO_SIZE} />
  </Loading>
);

const styles = StyleSheet.create({
  shelf: {marginHorizontal: -space.lg},
  tiles: {paddingHorizontal: space.lg, gap: space.md},
  tile: {width: 216, flexDirection: 'row', gap: space.sm},
  photo: {width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.control},
  words: {flex: 1},
  struck: {textDecorationLine: 'line-through'},
});
