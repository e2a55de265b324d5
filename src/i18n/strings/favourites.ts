import {defineStrings} from '../defineStrings';

export const favourites = defineStrings({
  en: {
    title: 'Favourites',
    add: 'Add to favourites',
    remove: 'Remove from favourites',
    added: 'Added to favourites',
    removed: 'Removed from favourites',
    full: 'Favourites are full ({{limit}}). Remove one first.',
    swipe: 'Remove',
    swipeHint: 'Swipe left to remove',
    none: 'No favourites yet',
    noneHint:
      'Tap the heart on an item, or press and hold it in a list. Favourites stay on this phone.',
    search: 'Search for items',
  },
  ja: {
    title: 'お気に入り',
    add: 'お気に入りに追加',
    remove: 'お気に入りから削除',
    added: 'お気に入りに追加しました',
    removed: 'お気に入りから削除しました',
    full: 'お気に入りがいっぱいです（{{limit}}件）。先に1件削除してください。',
    swipe: '削除',
    swipeHint: '左にスワイプで削除',
    none: 'お気に入りはまだありません',
    noneHint:
      '商品のハートをタップするか、一覧で長押しして追加します。この端末にだけ保存されます。',
    search: '商品を探す',
  },
});
