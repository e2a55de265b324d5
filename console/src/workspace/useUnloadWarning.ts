import {useEffect} from 'react';
import {hasUnsavedEdits} from '../conditions/sync';
import {hasUncommittedText} from '../table/cursor';

function handleBeforeUnload(event: BeforeUnloadEvent) {
  if (hasUnsavedEdits() || hasUncommittedText()) {
    event.preventDefault();
  }
}

/** Makes the browser ask for confirmation before it discards a pending edit or typed text. */
export function useUnloadWarning() {
  useEffect(() => {
    window.addEventListener('beforeunload', handleBeforeUnload);
    return () => window.removeEventListener('beforeunload', handleBeforeUnload);
  }, []);
}
