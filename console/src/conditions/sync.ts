import {isApiError, openLiveSocket, SECOND, type LiveEvent} from '@hayamimi/core';
import {noteSessionEnded} from '../stores/session';
import {deliver, readStale} from './exchange';
import {markStale, TOPICS, useConditions} from './store';

const RETRY_MS = 3 * SECOND;
// A match only moves a "last match" time, which is not worth reading the list for each one.
const MATCH_REFRESH_MS = 5 * SECOND;

const refreshAll = () => markStale(...TOPICS);
const hasUnsavedEdits = () => useConditions.getState().pending.length > 0;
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

function listenToServer() {
  let matchTimer: ReturnType<typeof setTimeout> | undefined;

  const onEvent = (event: LiveEvent) => {
    if (event.type === 'ready') {
      refreshAll();
    } else if (event.type === 'changed' && event.topic !== 'matches') {
      markStale(event.topic);
    } else if (event.type === 'push' && event.push.kind === 'silent') {
      markStale('conditions');
    } else if (event.type !== 'heartbeat') {
      matchTimer ??= setTimeout(() => {
        matchTimer = undefined;
        markStale('conditions');
      }, MATCH_REFRESH_MS);
    }
  };

  const apiUrl = window.location.origin;
  const close = openLiveSocket({apiUrl, onEvent, onUnauthorized});
  return () => {
    close();
    clearTimeout(matchTimer);
  };
}

function warnOfUnsavedEdits(event: BeforeUnloadEvent) {
  if (hasUnsavedEdits()) {
    event.preventDefault();
  }
}

/** Keeps the store and the server in step. Returns the function that stops it. */
export function startSync(): () => void {
  const controller = new AbortController();
  const {signal} = controller;
  const stops = [startExchanges(signal), listenToServer(), () => controller.abort()];
  for (const name of ['online', 'offline', 'focus']) {
    window.addEventListener(name, refreshAll, {signal});
  }
  window.addEventListener('beforeunload', warnOfUnsavedEdits, {signal});
  return () => stops.forEach(stop => stop());
}
