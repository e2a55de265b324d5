/**
 * Keeps a task from overlapping itself, so that an old reply cannot land after a newer one.
 * Calls made during a run share one further run, which starts when that one ends.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let settled: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    if (!waiting) {
      waiting = settled.then(() => {
        waiting = null;
        return task();
      });
      settled = Promise.allSettled([waiting]);
    }
    return waiting;
  };
}
