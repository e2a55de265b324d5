import {MAX_FAVOURITES, type Item} from '@hayamimi/core';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RefreshBanner} from '../../components/Banner';
import {CardList, ListHeading} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/routes';
import {useIsOffline} from '../../stores/connection';
import {refreshFavourites, useFavourites} from '../../stores/favourites';
import {space} from '../../theme';
import {FavouriteRow} from './FavouriteRow';

const renderRow = ({item}: {item: Item}) => <FavouriteRow item={item} />;

export const FavouritesScreen = ({navigation}: ScreenProps<'Favourites'>) => {
  const {t} = useTranslation();
  const offline = useIsOffline();
  const favourites = useFavourites(state => state.favourites);
  const items = useMemo(() => favourites.map(favourite => favourite.snapshot), [favourites]);

  const {error, refetch} = useQuery({
    queryKey: ['favourites'],
    // The result goes into the store, and a query may not resolve to undefined.
    queryFn: () => refreshFavourites().then(() => null),
    enabled: !offline,
    refetchOnWindowFocus: true,
    gcTime: 0,
  });

  return (
    <Screen
      title={t('favourites.title')}
      banner={<RefreshBanner error={error} onRetry={refetch} />}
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
        onRefresh={refetch}
        ListHeaderComponent={
          items.length > 0 ? <ListHeading label={t('favourites.swipeHint')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="heart-outline"
            title={t('favourites.none')}
            hint={t('favourites.noneHint')}
            action={{
              label: t('favourites.search'),
              variant: 'secondary',
              onPress: () => navigation.popTo('Tabs', {screen: 'Search'}),
            }}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  count: {paddingHorizontal: space.sm},
});
