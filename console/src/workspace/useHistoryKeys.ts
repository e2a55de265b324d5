import {useEffect} from 'react';
import {redo, undo} from '../conditions/history';
import {useCursor} from '../table/cursor';
import {chordOf} from '../table/keyboard';

const ACTIONS: Record<string, () => void> = {'Mod+z': undo, 'Mod+Shift+z': redo, 'Mod+y': redo};

function onKeyDown(event: KeyboardEvent) {
  const action = ACTIONS[chordOf(event)];
  // While text is being typed, the keys undo the typing.
  const isTyping =
    useCursor.getState().editing || (event.target as Element).closest('dialog, [type=search]');
  if (action && !isTyping) {
    event.preventDefault();
    action();
  }
}

export function useHistoryKeys() {
  useEffect(() => {
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, []);
}
