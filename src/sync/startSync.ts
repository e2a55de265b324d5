import {SECOND} from '@hayamimi/core';
import {focusManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {showNotice} from '../components/notices';
import {followLanguage, i18n} from '../i18n';
import {queryClient} from '../services/queryClient';
import {services} from '../services/registry';
import type {Unsubscribe} from '../services/types';
import {isLeavingAccount, useAccount} from '../stores/account';
import {startClock} from '../stores/clock';
import {useServerCopy} from '../stores/conditions';
import {useConnection} from '../stores/connection';
import {feedPager} from '../stores/feed';
import {refreshPermission, usePermission} from '../stores/permission';
import {useSession} from '../stores/session';
import {registerPushToken} from './describePhone';
import {followLiveEvents} from './followLiveEvents';
import {catchUp, inBackground, refreshAll} from './refreshAll';

const CATCH_UP_EVERY_MS = 10 * SECOND;

const followNetwork = () =>
  services().connectivity.subscribe(hasNetwork => {
    useConnection.setState({hasNetwork});
    void refreshAll();
  });

function followFocus(): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      followLanguage(services().locale.languageTag());
      void inBackground(refreshPermission(), refreshAll());
    }
  });
  const timer = setInterval(
    () => AppState.currentState !== 'background' && catchUp(),
    CATCH_UP_EVERY_MS,
  );
  return () => {
    subscription.remove();
    clearInterval(timer);
  };
}

const followSession = () =>
  useSession.subscribe(({token}) => {
    if (token === null) {
      queryClient.clear();
      void refreshAll();
    }
  });

function followAccountId(): Unsubscribe {
  const {crashReporter} = services();
  crashReporter.setAccountId(useAccount.getState().account?.id ?? null);
  return useAccount.subscribe(({account}, previous) => {
    if (account?.id !== previous.account?.id) {
      crashReporter.setAccountId(account?.id ?? null);
      if (account && previous.account) {
        void inBackground(feedPager.reload(), refreshAll());
      }
    }
  });
}

/** An account deleted elsewhere empties this phone, which must not look like lost data. */
const announceRevokedSession = () =>
  useAccount.subscribe(({account}, previous) => {
    if (previous.account && !account && !isLeavingAccount()) {
      showNotice(i18n.t('errors.unauthorized'), {tone: 'error'});
    }
  });

/** A condition that is restored, or comes from another account, brings rows deep in the feed. */
const followOldMatches = () =>
  useServerCopy.subscribe(({conditions}, previous) => {
    const known = new Set(previous.conditions?.map(condition => condition.id));
    if (previous.conditions && conditions?.some(each => each.lastMatchAt && !known.has(each.id))) {
      void inBackground(feedPager.reload());
    }
  });

/** Keeps the stores current while the app is on screen. */
export function startSync(): Unsubscribe {
  const stops = [
    startClock(),
    followSession(),
    followAccountId(),
    announceRevokedSession(),
    followOldMatches(),
    usePermission.subscribe(() => inBackground(registerPushToken())),
    followNetwork(),
    followFocus(),
    followLiveEvents(),
  ];
  return () => stops.forEach(stop => stop());
}
