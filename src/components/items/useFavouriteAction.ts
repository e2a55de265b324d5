import type {Item} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {addFavourite, removeFavourite, useIsFavourite} from '../../stores/favourites';

/** The heart, as the props of a button. */
export function useFavouriteAction(item: Item) {
  const {t} = useTranslation();
  return useIsFavourite(item.id)
    ? ({
        icon: 'heart',
        color: 'error',
        label: t('favourites.remove'),
        onPress: () => removeFavourite(item),
      } as const)
    : ({
        icon: 'heart-outline',
        label: t('favourites.add'),
        onPress: () => addFavourite(item),
      } as const);
}
