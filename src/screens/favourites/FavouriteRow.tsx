import type {Item} from '@hayamimi/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from '../../components/Icon';
import {ItemRow} from '../../components/items/ItemRow';
import {Text} from '../../components/Text';
import {removeFavourite} from '../../stores/favourites';
import {radius, space, themedStyles} from '../../theme';

const SWIPE_TO_REMOVE = 96;

const Behind = () => {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View aria-hidden style={styles.behind}>
      <Icon name="heart-off-outline" color="error" />
      <Text variant="detail" bold color="error">
        {t('favourites.swipe')}
      </Text>
    </View>
  );
};

const renderBehind = () => <Behind />;

/** Swiping left removes it. The long-press menu does the same for those who cannot swipe. */
export const FavouriteRow = memo(({item}: {item: Item}) => (
  <Swipeable
    renderRightActions={renderBehind}
    rightThreshold={SWIPE_TO_REMOVE}
    onSwipeableOpen={() => removeFavourite(item)}
    containerStyle={useStyles().container}>
    <ItemRow item={item} />
  </Swipeable>
));

const useStyles = themedStyles(colors => ({
  container: {overflow: 'visible'},
  behind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.errorSoft,
  },
}));
