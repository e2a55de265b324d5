import {ApiError, draftOf, endpoints, type Condition, type ErrorCode} from '@hayamimi/core';
import {showNotice} from '../../components/notices';
import {i18n} from '../../i18n';
import {api} from '../../services/api';
import {isSameData} from '../keepUnchanged';
import {oneAtATime} from '../oneAtATime';
import {exceptFor, useEditQueue, type Edit, type Refusal} from './editQueue';
import {showLimitPrompt} from './limitPrompt';
import {noteServerCopy, useServerCopy} from './serverCopy';

/** Any other failure may pass, so its edit stays in the queue. */
const FINAL_REFUSALS: Partial<Record<ErrorCode, Refusal['cause']>> = {
  version_conflict: 'changed',
  not_found: 'deleted',
  condition_limit: 'full',
  active_limit: 'refused',
  bad_request: 'refused',
  forbidden: 'refused',
  invalid: 'refused',
  too_large: 'refused',
};

async function request({conditionId: id, after, version}: Edit): Promise<Condition | null> {
  if (after) {
    return api(endpoints.saveCondition, {params: {id}, body: {...after, version}});
  }
  await api(endpoints.deleteCondition, {params: {id}, query: {version}});
  return null;
}

async function settle({conditionId}: Edit, stored: Condition | null) {
  const version = stored?.version ?? 0;
  noteServerCopy(conditionId, stored);
  // Stored before the next edit goes, or a restart could resend this one over it.
  await useEditQueue.setState(({edits}) => ({
    edits: edits
      .slice(1)
      .map(edit => (edit.conditionId === conditionId ? {...edit, version} : edit)),
  }));
}

/** The condition's later edits were built on the refused one, so they are set aside with it. */
function setAside({conditionId, before}: Edit, cause: Refusal['cause']) {
  useEditQueue.setState(({edits, refusals}) => {
    const after = edits.filter(edit => edit.conditionId === conditionId).at(-1)?.after ?? null;
    return {
      edits: exceptFor(conditionId, edits),
      refusals: exceptFor(conditionId, refusals).concat(
        isSameData(before, after) ? [] : [{conditionId, before, after, cause}],
      ),
    };
  });
}

function keepPaused({conditionId, waiting}: Edit, keyword: string) {
  useEditQueue.setState(({edits}) => ({
    edits: edits.map((edit, index) =>
      index === 0 && edit.after ? {...edit, after: {...edit.after, active: false}} : edit,
    ),
  }));
  if (waiting) {
    showNotice(i18n.t('conditions.keptPaused', {keyword}), {
      tone: 'info',
      action: {label: i18n.t('conditions.review'), onPress: () => showLimitPrompt(conditionId)},
    });
  } else {
    showLimitPrompt(conditionId);
  }
}

async function answerRefusal(edit: Edit, error: unknown) {
  const cause = error instanceof ApiError && FINAL_REFUSALS[error.code];
  if (!cause) {
    useEditQueue.setState(({edits}) => ({edits: edits.map(each => ({...each, waiting: true}))}));
    throw error;
  }
  if (error.code === 'active_limit' && edit.after?.active) {
    return keepPaused(edit, edit.after.keyword);
  }
  if (cause === 'changed' || cause === 'deleted') {
    const current = error.details.current ?? null;
    // The server already holds what was wanted, as it does when an earlier reply was lost.
    if (isSameData(current && draftOf(current), edit.after)) {
      return settle(edit, current);
    }
    noteServerCopy(edit.conditionId, current);
  }
  setAside(edit, cause);
}

const nextEdit = () => useEditQueue.getState().edits[0];

let wantsList = false;

/** Sends the queue in order. The list is read in the same turn, so that it never undoes an edit. */
export const sendEdits = oneAtATime(async () => {
  for (let edit = nextEdit(); edit; edit = nextEdit()) {
    try {
      await settle(edit, await request(edit));
    } catch (error) {
      await answerRefusal(edit, error);
    }
  }
  if (wantsList) {
    wantsList = false;
    useServerCopy.setState({...(await api(endpoints.listConditions)), error: null});
  }
});

export async function refreshConditions(): Promise<void> {
  wantsList = true;
  await sendEdits().catch((error: unknown) => {
    useServerCopy.setState({error});
    throw error;
  });
}
