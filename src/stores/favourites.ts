import {endpoints, isoTimeSchema, itemSchema, MAX_FAVOURITES, type Item} from '@hayamimi/core';
import {z} from 'zod';
import {showNotice} from '../components/notices';
import {i18n} from '../i18n';
import {api} from '../services/api';
import {createStoredStore} from './createStoredStore';
import {isSameData} from './keepUnchanged';
import {oneAtATime} from './oneAtATime';

const favouriteSchema = z.object({
  itemId: z.string(),
  snapshot: itemSchema,
  addedAt: isoTimeSchema,
});
type Favourite = z.infer<typeof favouriteSchema>;

/** Newest first. They belong to the phone, not the account, and the server keeps no list. */
export const useFavourites = createStoredStore(
  {key: 'favourites', schema: z.object({favourites: z.array(favouriteSchema)})},
  {favourites: []},
);

const findFavourite = (itemId: string, {favourites} = useFavourites.getState()) =>
  favourites.find(favourite => favourite.itemId === itemId);

export const useIsFavourite = (itemId: string): boolean =>
  useFavourites(state => findFavourite(itemId, state) !== undefined);

function insert(favourite: Favourite): boolean {
  const others = useFavourites
    .getState()
    .favourites.filter(each => each.itemId !== favourite.itemId);
  if (others.length >= MAX_FAVOURITES) {
    showNotice(i18n.t('favourites.full', {limit: MAX_FAVOURITES}), {tone: 'error'});
    return false;
  }
  useFavourites.setState({
    favourites: [favourite, ...others].sort(
      (a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt),
    ),
  });
  return true;
}

export function addFavourite(item: Item): void {
  if (insert({itemId: item.id, snapshot: item, addedAt: new Date().toISOString()})) {
    showNotice(i18n.t('favourites.added'));
  }
}

export function removeFavourite(item: Item): void {
  const removed = findFavourite(item.id);
  if (removed) {
    useFavourites.setState(({favourites}) => ({
      favourites: favourites.filter(each => each !== removed),
    }));
    showNotice(i18n.t('favourites.removed'), {
      action: {label: i18n.t('common.undo'), onPress: () => insert(removed)},
    });
  }
}

export function updateFavourites(items: Item[], goneIds: string[] = []): void {
  const latest = ({snapshot}: Favourite): Item =>
    items.find(item => item.id === snapshot.id) ??
    (goneIds.includes(snapshot.id) ? {...snapshot, status: 'ended'} : snapshot);
  const {favourites} = useFavourites.getState();
  const updated = favourites.map(each =>
    isSameData(each.snapshot, latest(each)) ? each : {...each, snapshot: latest(each)},
  );
  if (!isSameData(favourites, updated)) {
    useFavourites.setState({favourites: updated});
  }
}

export const refreshFavourites = oneAtATime(async () => {
  const ids = useFavourites.getState().favourites.map(favourite => favourite.itemId);
  if (ids.length > 0) {
    const {items, goneIds} = await api(endpoints.lookUpItems, {body: {ids}});
    updateFavourites(items, goneIds);
  }
});
