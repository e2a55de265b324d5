import {SECOND} from '@hayamimi/core';
import {setMaxListeners} from 'node:events';
import type {Logger} from 'pino';
import {backoffMs} from './backoff';
import type {Clock} from './clock';

const CLOCK_CHECK_MS = 200;
const LONGEST_BACKOFF_MS = 8 * SECOND;

/** One round of work. Resolves to how long to rest, on the clock, before the next. */
export type Pass = (signal: AbortSignal) => Promise<number>;

export interface Stoppable {
  stop(): Promise<void>;
}

export interface Loop extends Stoppable {
  /** Ends the rest. During a pass, it ends the rest that follows. */
  wake(): void;
}

/** Repeats a pass until stopped. A pass that throws is logged and tried again, for ever. */
export function startLoop(
  {clock, log}: {clock: Clock; log: Logger},
  name: string,
  pass: Pass,
): Loop {
  const stopping = new AbortController();
  const {signal} = stopping;
  setMaxListeners(Infinity, signal);
  let woken = false;
  let endNap = () => {};

  const nap = (ms: number) =>
    new Promise<void>(resolve => {
      const timer = setTimeout(resolve, ms);
      endNap = () => {
        clearTimeout(timer);
        resolve();
      };
    });

  // Short naps, so that a jump of the clock is noticed.
  async function restUntil(dueAt: number) {
    while (!woken && clock.now() < dueAt) {
      await nap(Math.min(dueAt - clock.now(), CLOCK_CHECK_MS));
    }
  }

  async function run() {
    let failures = 0;
    while (!signal.aborted) {
      woken = false;
      // Real time measures the pass, so that a jump during it shortens the rest.
      const clockLead = clock.now() - performance.now();
      let restMs: number;
      try {
        restMs = await pass(signal);
        failures = 0;
      } catch (err) {
        restMs = backoffMs(++failures, LONGEST_BACKOFF_MS);
        if (!signal.aborted) {
          log.error({err, loop: name}, 'A pass failed and will be tried again');
        }
      }
      await restUntil(Math.min(clock.now(), clockLead + performance.now()) + restMs);
    }
  }

  const wake = () => {
    woken = true;
    endNap();
  };
  const finished = run();
  return {
    wake,
    async stop() {
      stopping.abort();
      wake();
      await finished;
    },
  };
}

export const stopTogether = (parts: readonly Stoppable[]): Stoppable => ({
  async stop() {
    await Promise.all(parts.map(part => part.stop()));
  },
});
