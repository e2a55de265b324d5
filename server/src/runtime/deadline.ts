import {setMaxListeners} from 'node:events';

/**
 * Runs `work` with a signal that aborts after `ms`, or with its parent. `AbortSignal.any` would
 * leave a reference on a long-lived parent for every call.
 */
export async function withDeadline<Result>(
  parent: AbortSignal,
  ms: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  parent.throwIfAborted();
  const controller = new AbortController();
  setMaxListeners(Infinity, controller.signal);
  const abort = () => controller.abort();
  const timer = setTimeout(abort, ms);
  parent.addEventListener('abort', abort);
  try {
    return await work(controller.signal);
  } finally {
    clearTimeout(timer);
    parent.removeEventListener('abort', abort);
  }
}

/** A signal for many requests at once, which aborts after `ms`. */
export function deadlineIn(ms: number): AbortSignal {
  const signal = AbortSignal.timeout(ms);
  setMaxListeners(Infinity, signal);
  return signal;
}

/** Rejects after `timeoutMs`. Unlike p-queue's timeout, it captures no stack trace for each call. */
export function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
