import {ACTIVE_LIMIT, draftOf, type Condition, type ConditionDraft} from '@hayamimi/core';
import {create} from 'zustand';
import {currentTier} from '../account';
import {keepUnchanged} from '../keepUnchanged';
import {useEditQueue} from './editQueue';
import {useServerCopy} from './serverCopy';

/** A condition as the user sees it: the server's copy with their queued edits on top. */
export interface ConditionView
  extends ConditionDraft, Pick<Condition, 'id' | 'version' | 'lastMatchAt'> {
  waiting: boolean;
}

export const useConditions = create(() => ({
  /** Newest first. */
  list: [] as ConditionView[],
  byId: new Map<string, ConditionView>(),
  activeCount: 0,
  isLoaded: false,
  error: null as unknown,
}));

function rebuild() {
  const {conditions, error} = useServerCopy.getState();
  const views = new Map<string, ConditionView>();
  for (const condition of conditions ?? []) {
    const {id, version, lastMatchAt} = condition;
    views.set(id, {...draftOf(condition), id, version, lastMatchAt, waiting: false});
  }
  for (const {conditionId: id, after, version, waiting} of useEditQueue.getState().edits) {
    if (after) {
      views.set(id, {
        ...after,
        id,
        version,
        lastMatchAt: views.get(id)?.lastMatchAt ?? null,
        waiting,
      });
    } else {
      views.delete(id);
    }
  }
  const list = keepUnchanged(useConditions.getState().list, [...views.values()].reverse());
  useConditions.setState({
    list,
    byId: new Map(list.map(view => [view.id, view])),
    activeCount: list.filter(view => view.active).length,
    isLoaded: conditions !== null,
    error,
  });
}

useServerCopy.subscribe(rebuild);
useEditQueue.subscribe(rebuild);
// Metro loads a module at its first use, which can be after the stores were read.
rebuild();

export const findCondition = (id: string) => useConditions.getState().byId.get(id);

export const useCondition = (id: string | null) => useConditions(({byId}) => byId.get(id ?? ''));

export const useActiveCount = (): number => useConditions(state => state.activeCount);

export const isAtActiveLimit = (): boolean =>
  useConditions.getState().activeCount >= ACTIVE_LIMIT[currentTier()];
