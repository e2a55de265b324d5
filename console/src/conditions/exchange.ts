import {ApiError, endpoints, isApiError, type ConditionBatch, type ErrorCode} from '@hayamimi/core';
import {api} from '../services/api';
import {refreshAccount} from '../stores/session';
import {toBatch} from './changes';
import {forget, reportConflict, reportRefusal} from './setbacks';
import {markStale, setSources, useConditions, type Edit, type Topic} from './store';

const NOT_ABOUT_THE_EDIT: ErrorCode[] = ['unauthorized', 'rate_limited', 'unavailable'];
const state = useConditions.getState;

async function readConditions(signal: AbortSignal) {
  const {conditions} = await api(endpoints.listConditions, {signal});
  // Keeping the objects of unchanged conditions keeps their rows from being drawn again.
  const entries = conditions.map(fresh => {
    const known = state().stored?.get(fresh.id);
    const isUnchanged =
      known?.version === fresh.version &&
      known.updatedAt === fresh.updatedAt &&
      known.lastMatchAt === fresh.lastMatchAt;
    return [fresh.id, isUnchanged ? known : fresh] as const;
  });
  setSources({stored: new Map(entries)});
}

const READERS: Record<Topic, (signal: AbortSignal) => Promise<void>> = {
  conditions: readConditions,
  account: refreshAccount,
  async marketplaces(signal) {
    const {marketplaces} = await api(endpoints.listMarketplaces, {signal});
    useConditions.setState({marketplaces});
  },
};

export async function readStale(signal: AbortSignal) {
  const {stale} = state();
  useConditions.setState({stale: []});
  // Every read has ended before a write may start, even when one of them fails early.
  const results = await Promise.allSettled(stale.map(topic => READERS[topic](signal)));
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    markStale(...stale);
    throw failure.reason;
  }
}

/** Batches are rate-limited, so a single cell goes the way that the app's edits do. */
async function write(batch: ConditionBatch, signal: AbortSignal) {
  if (batch.save.length === 1 && batch.remove.length === 0) {
    const {id, version, draft} = batch.save[0]!;
    return [await api(endpoints.saveCondition, {params: {id}, body: {...draft, version}, signal})];
  }
  return (await api(endpoints.changeConditions, {body: batch, signal})).conditions;
}

const without = (edit: Edit) => state().pending.filter(other => other !== edit);

async function sendEdit(edit: Edit, signal: AbortSignal) {
  const stored = new Map(state().stored);
  const {batch, conflicts} = toBatch(stored, edit);
  if (batch.save.length + batch.remove.length > 0) {
    const conditions = await write(batch, signal);
    useConditions.setState({lastWriteAtMs: Date.now()});
    batch.remove.forEach(({id}) => stored.delete(id));
    conditions.forEach(condition => stored.set(condition.id, condition));
  }
  setSources({stored, pending: without(edit)});
  if (conflicts.length === edit.length) {
    forget(edit);
  }
  if (conflicts.length > 0) {
    reportConflict(conflicts);
  }
}

/** Settles one edit. If the server cannot be reached, it throws and the edit stays pending. */
export async function deliver(edit: Edit, signal: AbortSignal) {
  try {
    await sendEdit(edit, signal).catch(async error => {
      if (!isApiError(error, 'version_conflict') && !isApiError(error, 'not_found')) {
        throw error;
      }
      // The refusal names one condition. The whole list shows which changes can still go ahead.
      await readConditions(signal);
      await sendEdit(edit, signal);
    });
  } catch (error) {
    if (!(error instanceof ApiError) || NOT_ABOUT_THE_EDIT.includes(error.code)) {
      throw error;
    }
    setSources({pending: without(edit)});
    forget(edit);
    reportRefusal(edit, error);
    markStale('conditions', 'account');
  }
}
