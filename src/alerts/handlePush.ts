import type {PushPayload} from '@hayamimi/core';
import {followLanguage} from '../i18n';
import {reportError, services} from '../services/registry';
import {refreshAccount, useAccount} from '../stores/account';
import {serverNow} from '../stores/clock';
import {loadStores} from '../stores/loadStores';
import {useShown} from '../stores/shown';
import {refreshAll, refreshMatches} from '../sync/refreshAll';
import {wordPush} from './wordPush';

const REMEMBERED_PUSHES = 2000;

const showing = new Set<string>();

async function isOwnAccount(accountId: string): Promise<boolean> {
  const isKnown = () => useAccount.getState().account?.id === accountId;
  if (!isKnown()) {
    // A merge made on another phone changes this phone's account id without its knowing.
    await refreshAccount().catch(reportError);
  }
  return isKnown();
}

/** Resolves to whether the push was news. It counts as shown only once the system has taken it. */
async function showOnce(push: PushPayload): Promise<boolean> {
  if (showing.has(push.id) || useShown.getState().pushIds.includes(push.id)) {
    return false;
  }
  showing.add(push.id);
  try {
    if (push.kind !== 'silent') {
      followLanguage(services().locale.languageTag());
      await services().notifier.show(wordPush(push, serverNow()));
    }
    await useShown.setState(({pushIds}) => ({
      pushIds: [...pushIds, push.id].slice(-REMEMBERED_PUSHES),
    }));
  } catch (error) {
    reportError(error);
  } finally {
    showing.delete(push.id);
  }
  return true;
}

/** The one handler for pushes from the gateway and the live socket. It needs no screen. */
export async function handlePush(push: PushPayload): Promise<void> {
  await loadStores().catch(reportError);
  if ((await isOwnAccount(push.accountId)) && (await showOnce(push))) {
    await (push.kind === 'silent' || push.kind === 'notice' ? refreshAll() : refreshMatches());
  }
}
