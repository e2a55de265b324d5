import type {Item, Match} from '@hayamimi/core';
import {memo} from 'react';
import {navigationRef} from '../../navigation/navigationRef';
import type {PriceScope} from '../../navigation/routes';
import {useIsFavourite} from '../../stores/favourites';
import {markRead} from '../../stores/unread';
import {Icon} from '../Icon';
import {ItemCard} from './ItemCard';
import {showItemMenu} from './ItemMenu';
import {MatchLine} from './MatchLine';

interface Props {
  item: Item;
  match?: Match;
  /** What "Price trend" will ask about, where the list knows. */
  scope?: PriceScope;
}

/** An item in a list: a press opens its detail, and a long press its menu. */
export const ItemRow = memo(({item, match, scope}: Props) => (
  <ItemCard
    item={item}
    percentBelowGoing={match?.percentBelowGoing}
    time={match?.kind === 'auction_ending' ? null : (item.listedAt ?? match?.foundAt)}
    marks={useIsFavourite(item.id) && <Icon name="heart" size={16} color="error" />}
    footer={match && <MatchLine match={match} />}
    onPress={() => navigationRef.navigate('ItemDetail', {itemId: item.id, item, match, scope})}
    onLongPress={() => showItemMenu(item)}
    onOpenPage={match && (() => markRead(match))}
  />
));
