import {openLiveSocket, type LiveEvent} from '@hayamimi/core';
import {handlePush} from '../alerts/handlePush';
import {services} from '../services/registry';
import type {Unsubscribe} from '../services/types';
import {refreshAccount} from '../stores/account';
import {useConnection} from '../stores/connection';
import {useSession} from '../stores/session';
import {inBackground, refreshAll, refreshMatches} from './refreshAll';

function onEvent(event: LiveEvent) {
  if (event.type === 'ready') {
    void refreshAll();
  } else if (event.type === 'push') {
    void handlePush(event.push);
  } else if (event.type === 'changed') {
    void (event.topic === 'account' ? inBackground(refreshAccount()) : refreshMatches());
  }
}

/** Holds the live socket open while there is a session and a network. */
export function followLiveEvents(): Unsubscribe {
  let open: {token: string; close(): void} | null = null;

  const reconcile = () => {
    const token = (useConnection.getState().hasNetwork && useSession.getState().token) || undefined;
    if (token !== open?.token) {
      open?.close();
      // The session ends only once a call confirms that it is gone.
      const options = {apiUrl: services().apiUrl, token, onEvent, onUnauthorized: refreshAll};
      open = token ? {token, close: openLiveSocket(options)} : null;
    }
  };

  const stops = [useSession.subscribe(reconcile), useConnection.subscribe(reconcile)];
  reconcile();
  return () => {
    stops.forEach(stop => stop());
    open?.close();
  };
}
