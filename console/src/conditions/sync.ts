import {isApiError, openLiveSocket, SECOND, type LiveEvent} from '@hayamimi/core';
import {noteSessionEnded} from '../stores/session';
import {deliver, readStale} from './exchange';
import {markStale, TOPICS, useConditions} from './store';

const RETRY_MS = 3 * SECOND;
// Matches and echoes of this tab's edits change little, so they share one refetch of the list.
const DEFERRED_REFRESH_MS = 5 * SECOND;
const ECHO_WINDOW_MS = 300;

const refreshAll = () => markStale(...TOPICS);
export const hasUnsavedEdits = () => useConditions.getState().pending.length > 0;
const onUnauthorized = () => noteSessionEnded(hasUnsavedEdits());

/** One request at a time, so that edits arrive in order and an old list never hides a new edit. */
function startExchanges(signal: AbortSignal) {
  let isRunning = false;
  let retry: ReturnType<typeof setTimeout>;

  const hasWork = () => {
    const {pending, stale} = useConditions.getState();
    return pending.length + stale.length > 0 && !signal.aborted;
  };

  async function run() {
    if (isRunning || !hasWork()) {
      return;
    }
    isRunning = true;
    clearTimeout(retry);
    try {
      while (hasWork()) {
        const [edit] = useConditions.getState().pending;
        await (edit ? deliver(edit, signal) : readStale(signal));
        useConditions.setState({trouble: null});
      }
    } catch (trouble) {
      if (isApiError(trouble, 'unauthorized')) {
        onUnauthorized();
      } else if (!signal.aborted) {
        useConditions.setState({trouble});
        retry = setTimeout(run, RETRY_MS);
      }
    }
    isRunning = false;
  }

  void run();
  return useConditions.subscribe(run);
}

/** The server also notifies the tab that made a change, and an event does not name its source. */
const isEchoExpected = () =>
  hasUnsavedEdits() || Date.now() - useConditions.getState().lastWriteAtMs < ECHO_WINDOW_MS;

function listenToServer() {
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh() {
    refreshTimer ??= setTimeout(() => {
      refreshTimer = undefined;
      markStale('conditions');
    }, DEFERRED_REFRESH_MS);
  }

  const onEvent = (event: LiveEvent) => {
    if (event.type === 'ready') {
      refreshAll();
    } else if (event.type === 'changed' && event.topic === 'conditions' && isEchoExpected()) {
      scheduleRefresh();
    } else if (event.type === 'changed' && event.topic !== 'matches') {
      markStale(event.topic);
    } else if (event.type === 'push' && event.push.kind === 'silent') {
      markStale('conditions');
    } else if (event.type !== 'heartbeat') {
      scheduleRefresh();
    }
  };

  const apiUrl = window.location.origin;
  const close = openLiveSocket({apiUrl, onEvent, onUnauthorized});
  return () => {
    close();
    clearTimeout(refreshTimer);
  };
}

/** Keeps the store and the server in step. Returns the function that stops it. */
export function startSync(): () => void {
  const controller = new AbortController();
  const {signal} = controller;
  const stops = [startExchanges(signal), listenToServer(), () => controller.abort()];
  for (const name of ['online', 'offline', 'focus']) {
    window.addEventListener(name, refreshAll, {signal});
  }
  return () => stops.forEach(stop => stop());
}
