import {MAX_FAVOURITES, type Item} from '@hayamimi/core';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {OfflineBanner} from '../../components/Banner';
import {CardList, ListHeading} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {showError} from '../../components/notices';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../stores/connection';
import {refreshFavourites, useFavourites} from '../../stores/favourites';
import {space} from '../../theme';
import {FavouriteRow} from './FavouriteRow';

const renderRow = ({item}: {item: Item}) => <FavouriteRow item={item} />;

export const FavouritesScreen = () => {
  const {t} = useTranslation();
  const offline = useIsOffline();
  const favourites = useFavourites(state => state.favourites);
  const items = useMemo(() => favourites.map(favourite => favourite.snapshot), [favourites]);

  useEffect(() => {
    if (!offline) {
      refreshFavourites().catch(showError);
    }
  }, [offline]);

  return (
    <Screen
      title={t('favourites.title')}
      banner={<OfflineBanner />}
      actions={
        <Text
          bold
          color={items.length < MAX_FAVOURITES ? 'textMuted' : 'warning'}
          style={styles.count}>
          {`${items.length}/${MAX_FAVOURITES}`}
        </Text>
      }>
      <CardList
        data={items}
        renderItem={renderRow}
        onRefresh={refreshFavourites}
        ListHeaderComponent={
          items.length > 0 ? <ListHeading label={t('favourites.swipeHint')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="heart-outline"
            title={t('favourites.none')}
            hint={t('favourites.noneHint')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  count: {paddingHorizontal: space.sm},
});
