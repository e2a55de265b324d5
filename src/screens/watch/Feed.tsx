import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshBanner} from '../../components/Banner';
import {ListHeading} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {ItemSkeletons} from '../../components/items/ItemCard';
import {MatchList} from '../../components/items/MatchList';
import {TextButton} from '../../components/TextButton';
import {openWatch} from '../../navigation/navigationRef';
import {useTier} from '../../stores/account';
import {useActiveCount, useConditions} from '../../stores/conditions';
import {feedPager, useFeed, useFeedMatches} from '../../stores/feed';
import {markAllRead, useUnreadLabel} from '../../stores/unread';
import {NoConditions} from '../conditions/NoConditions';
import {HealthStrip} from './HealthStrip';

const Heading = () => {
  const {t} = useTranslation();
  const unread = useUnreadLabel();
  return (
    <ListHeading label={unread ? t('watch.unread', {unread}) : t('watch.allRead')}>
      {unread && (
        <TextButton icon="check-all" label={t('watch.markAllRead')} onPress={markAllRead} />
      )}
    </ListHeading>
  );
};

const NoMatches = () => {
  const {t} = useTranslation();
  const tier = useTier();
  const count = useActiveCount();
  if (useConditions(state => state.list.length === 0)) {
    return <NoConditions skeleton={<ItemSkeletons />} />;
  }
  return count > 0 ? (
    <EmptyState
      icon="radar"
      title={t('watch.watching', {count})}
      hint={t(`watch.timing.${tier}`)}
    />
  ) : (
    <EmptyState
      icon="bell-sleep-outline"
      title={t('watch.allPaused')}
      hint={t('watch.allPausedHint')}
      action={{label: t('conditions.reviewAll'), onPress: () => openWatch('conditions')}}
    />
  );
};

export const Feed = ({banners}: {banners: ReactNode}) => {
  const {nextCursor, error} = useFeed();
  const matches = useFeedMatches();
  return (
    <>
      <HealthStrip />
      <RefreshBanner error={matches && error} onRetry={feedPager.refresh} />
      {banners}
      <MatchList
        matches={matches}
        nextCursor={nextCursor}
        error={error}
        pager={feedPager}
        heading={<Heading />}
        empty={<NoMatches />}
      />
    </>
  );
};
