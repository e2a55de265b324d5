import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createStore, useStore} from 'zustand';
import {RefreshBanner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {MatchList} from '../../components/items/MatchList';
import type {PriceScope} from '../../navigation/routes';
import {reportError} from '../../services/registry';
import {useTier} from '../../stores/account';
import type {ConditionView} from '../../stores/conditions';
import {useIsOffline} from '../../stores/connection';
import {useFeed} from '../../stores/feed';
import {createMatchPager, NO_PAGES, type MatchPages} from '../../stores/matchPager';

/** Starts from the feed's rows for the condition, so that it shows at once, and offline. */
function openMatches({id, lastMatchAt}: ConditionView) {
  const cached = useFeed.getState().matches?.filter(match => match.conditionIds.includes(id)) ?? [];
  const matches = cached.length > 0 || lastMatchAt === null ? cached : null;
  const store = createStore<MatchPages>(() => ({...NO_PAGES, matches}));
  return {store, pager: createMatchPager(store, id)};
}

interface Props {
  condition: ConditionView;
  scope: PriceScope;
  onBrowse(): void;
}

export const ConditionMatches = ({condition, scope, onBrowse}: Props) => {
  const {t} = useTranslation();
  const tier = useTier();
  const offline = useIsOffline();
  const feed = useFeed(state => state.matches);
  const [{store, pager}] = useState(() => openMatches(condition));
  const pages = useStore(store);

  useEffect(() => {
    pager.refresh().catch(reportError);
  }, [pager, feed, offline]);

  return (
    <>
      <RefreshBanner error={pages.matches && pages.error} onRetry={pager.refresh} />
      <MatchList
        {...pages}
        pager={pager}
        scope={scope}
        empty={
          <EmptyState
            icon={condition.active ? 'radar' : 'bell-sleep-outline'}
            title={t('conditions.noMatchYet')}
            hint={condition.active ? t(`watch.timing.${tier}`) : t('conditions.pausedHint')}
            action={{label: t('conditions.browse'), variant: 'secondary', onPress: onBrowse}}
          />
        }
      />
    </>
  );
};
