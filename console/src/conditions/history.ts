import {t} from 'i18next';
import {dismiss, notify} from '../stores/notices';
import {activeLimitOf, tierOf, useSession} from '../stores/session';
import {fitToLimit} from './activeLimit';
import {isSame, reversal, type Change} from './changes';
import {setSources, useConditions} from './store';

type Stack = 'undoable' | 'redoable';

const HISTORY_LENGTH = 100;
const state = useConditions.getState;

/** Shows the changes at once, queues them for the server, and returns how many there were. */
function enqueue(changes: readonly Change[], stack: Stack): number {
  const session = useSession.getState();
  const limit = activeLimitOf(session);
  const {fitted, leftPaused} = fitToLimit(changes, limit - state().activeCount);
  if (leftPaused > 0) {
    const advice = t(`limit.advice.${tierOf(session)}`);
    const text = t('limit.reached', {count: leftPaused, limit, advice});
    notify({topic: 'limit', tone: 'warning', text});
  }

  const edit = fitted.filter(({before, after}) => !isSame(before, after));
  if (edit.length > 0) {
    // Its Undo button would now undo this edit, not the one that it names.
    dismiss('edit');
    useConditions.setState({[stack]: [...state()[stack], edit].slice(-HISTORY_LENGTH)});
    setSources({pending: [...state().pending, edit]});
  }
  return edit.length;
}

type Outcome = 'activated' | 'paused' | 'repriced' | 'pasted' | 'duplicated' | 'deleted';

/** Makes an edit that can be undone. With an outcome, a notice says what it did. */
export function makeEdit(changes: readonly Change[], outcome?: Outcome) {
  const count = enqueue(changes, 'undoable');
  if (count === 0) {
    return;
  }
  useConditions.setState({redoable: []});
  if (outcome) {
    const action = {label: t('edits.undo'), run: undo};
    notify({topic: 'edit', tone: 'good', text: t(`edits.${outcome}`, {count}), action});
  }
}

function reverseLast(from: Stack, to: Stack, outcome: 'undone' | 'redone') {
  const last = state()[from].at(-1);
  useConditions.setState({[from]: state()[from].slice(0, -1)});
  const count = last ? enqueue(last.map(reversal), to) : 0;
  if (count > 0) {
    notify({topic: 'edit', tone: 'good', text: t(`edits.${outcome}`, {count})});
  }
}

export const undo = () => reverseLast('undoable', 'redoable', 'undone');
export const redo = () => reverseLast('redoable', 'undoable', 'redone');
