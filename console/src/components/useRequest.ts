import {useState} from 'react';
import {describeError} from '../i18n/describeError';

/** Tracks a request that a button starts: whether it is under way, and why it failed. */
export function useRequest() {
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const clear = () => setError(undefined);

  function run(request: () => Promise<void>) {
    clear();
    setBusy(true);
    request()
      .catch(setError)
      .finally(() => setBusy(false));
  }

  return {run, clear, isBusy, problem: error ? describeError(error) : undefined};
}
