import type {Match} from '@hayamimi/core';
import {useCallback, useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type FlatList} from 'react-native';
import type {PriceScope} from '../../navigation/routes';
import {reportError} from '../../services/registry';
import type {MatchPager, MatchPages} from '../../stores/matchPager';
import {radius, space, themedStyles, TOUCH_TARGET} from '../../theme';
import {Button} from '../Button';
import {CardList} from '../CardList';
import {ErrorState} from '../EmptyState';
import {showError} from '../notices';
import {ItemSkeletons} from './ItemCard';
import {ItemRow} from './ItemRow';

/** Scrolled further than this, the user is reading, and new rows wait above. */
const READING_OFFSET = 60;

interface Props extends Omit<MatchPages, 'isLive'> {
  pager: MatchPager;
  empty: ReactElement;
  heading?: ReactElement;
  scope?: PriceScope;
}

export const MatchList = ({matches, nextCursor, error, pager, empty, heading, scope}: Props) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const list = useRef<FlatList<Match>>(null);

  const [topId, setTopId] = useState<string>();
  const heldCount = Math.max(0, (topId && matches?.findIndex(({id}) => id === topId)) || 0);
  const rows = useMemo(() => matches?.slice(heldCount), [matches, heldCount]);

  const renderRow = useCallback(
    ({item: match}: {item: Match}) => <ItemRow item={match.item} match={match} scope={scope} />,
    [scope],
  );

  const notLoaded = error ? (
    <ErrorState error={error} onRetry={() => pager.reload().catch(showError)} />
  ) : (
    <ItemSkeletons />
  );

  return (
    <View style={styles.frame}>
      <CardList
        ref={list}
        testID="matches"
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={rows?.length ? heading : null}
        ListEmptyComponent={matches ? empty : notLoaded}
        onRefresh={pager.reload}
        more={
          nextCursor ? {load: () => pager.loadMore().catch(reportError), hasFailed: !!error} : null
        }
        onScroll={({nativeEvent: {contentOffset}}) =>
          setTopId(contentOffset.y > READING_OFFSET ? rows?.[0]?.id : undefined)
        }
      />
      {heldCount > 0 && (
        <Button
          icon="arrow-up"
          label={t('watch.held', {count: heldCount})}
          onPress={() => list.current?.scrollToOffset({offset: 0, animated: false})}
          style={styles.held}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {flex: 1},
  held: {
    position: 'absolute',
    top: space.md,
    alignSelf: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: radius.pill,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
}));
