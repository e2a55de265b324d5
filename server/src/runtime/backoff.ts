import {SECOND} from '@hayamimi/core';

/** One second after the first failure, doubling up to `longestMs`. */
export const backoffMs = (failures: number, longestMs: number): number =>
  Math.min(SECOND * 2 ** (failures - 1), longestMs);
