/** Schedules, back-off and expiry read this clock. Request budgets and timeouts use real time. */
export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = {now: () => Date.now()};

/** The clock's time, moved by `offsetMs`, as the database takes it. */
export const dateOn = (clock: Clock, offsetMs = 0): Date => new Date(clock.now() + offsetMs);

export const toIso = (date: Date | null): string | null => date?.toISOString() ?? null;
