import {DAY, HOUR} from '@hayamimi/core';
import {range} from 'es-toolkit';

const WEEK = 7 * DAY;
const WEEKS_ANALYSED = 12;
// Japan has no summer time, so every week is as long as any other.
const JAPAN_OFFSET = 9 * HOUR;
const A_MONDAY = Date.parse('2001-01-01T00:00:00+09:00');

/** Midnight on the Monday, in Japan, of the week that holds the moment. */
export const weekOf = (moment: number): number => moment - ((moment - A_MONDAY) % WEEK);

export const firstAnalysedWeek = (now: number): number => weekOf(now) - (WEEKS_ANALYSED - 1) * WEEK;

export const japanDateOf = (moment: number): string =>
  new Date(moment + JAPAN_OFFSET).toISOString().slice(0, 10);

/** The Mondays of the twelve weeks that end with this one. */
export const analysedWeekStarts = (now: number): string[] =>
  range(WEEKS_ANALYSED).map(week => japanDateOf(firstAnalysedWeek(now) + week * WEEK));
