import {useEffect, useId} from 'react';
import {create} from 'zustand';

/** Longer than the system's fade-out, during which iOS still refuses another modal. */
const DISMISS_DELAY_MS = 500;

const useQueue = create<{entries: {id: string}[]}>(() => ({entries: []}));

/**
 * Whether a modal that requests to be visible may be presented now. iOS presents one modal for a
 * view controller and drops any other, so later requests wait in order.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const id = useId();

  useEffect(() => {
    if (!isRequested) {
      return;
    }
    const entry = {id};
    const removeEntry = () =>
      useQueue.setState(({entries}) => ({entries: entries.filter(each => each !== entry)}));
    useQueue.setState(({entries}) => ({entries: [...entries, entry]}));
    return () => {
      const [first, next] = useQueue.getState().entries;
      if (first === entry && next) {
        setTimeout(removeEntry, DISMISS_DELAY_MS);
      } else {
        removeEntry();
      }
    };
  }, [id, isRequested]);

  return useQueue(({entries}) => isRequested && entries[0]?.id === id);
}
