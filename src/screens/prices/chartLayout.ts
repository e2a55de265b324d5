import type {PriceStat} from '@hayamimi/core';

export const SERIES = [
  {key: 'min', color: 'good'},
  {key: 'avg', color: 'primary'},
  {key: 'max', color: 'error'},
] as const;
type SeriesKey = (typeof SERIES)[number]['key'];

/** One of the chart's weeks. Without sales it has no statistics, and is drawn as a gap. */
export interface ChartWeek {
  start: string;
  stat: PriceStat | undefined;
}

export const CHART_HEIGHT = 200;

/** Room for the dots at the plot's edges. */
const INSET = 10;
const MOST_STEPS = 4;

/** Round prices, evenly spaced, from at or below `low` to at or above `high`. */
function priceTicks(low: number, high: number): number[] {
  // A price that never moved still needs a range to be drawn in.
  const margin = low === high ? Math.max(1, high / 10) : 0;
  const rough = Math.max(1, (high - low + 2 * margin) / MOST_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= rough) ?? 10);
  const first = Math.max(0, Math.floor((low - margin) / step));
  const last = Math.ceil((high + margin) / step);
  return Array.from({length: last - first + 1}, (_, index) => (first + index) * step);
}

export const priceRange = (stats: PriceStat[]) => ({
  low: Math.min(...stats.map(stat => stat.min)),
  high: Math.max(...stats.map(stat => stat.max)),
});

/** Where everything goes in a plot of the given width. At least one week must have sales. */
export function layOutChart(weeks: ChartWeek[], width: number) {
  const {low, high} = priceRange(weeks.flatMap(week => week.stat ?? []));
  const ticks = priceTicks(low, high);
  const [bottom, top] = [Math.min(...ticks), Math.max(...ticks)];
  const spacing = (width - 2 * INSET) / (weeks.length - 1);

  const xOf = (index: number) => INSET + index * spacing;
  const yOf = (price: number) =>
    INSET + ((top - price) / (top - bottom)) * (CHART_HEIGHT - 2 * INSET);

  // Weeks that follow one another with no gap between them.
  const runs: {x: number; stat: PriceStat}[][] = [];
  weeks.forEach(({stat}, index) => {
    if (stat && !weeks[index - 1]?.stat) {
      runs.push([]);
    }
    if (stat) {
      runs.at(-1)?.push({x: xOf(index), stat});
    }
  });
  const pointsOf = (run: (typeof runs)[number], key: SeriesKey) =>
    run.map(({x, stat}) => `${x.toFixed(1)} ${yOf(stat[key]).toFixed(1)}`);

  return {
    ticks,
    xOf,
    yOf,
    indexAt: (x: number) => Math.round((x - INSET) / spacing),
    /** As an SVG path. */
    lineOf: (key: SeriesKey) => runs.map(run => `M${pointsOf(run, key).join('L')}`).join(''),
    /** The area between the lowest and the highest line, as an SVG path. */
    band: runs
      .map(run => `M${[...pointsOf(run, 'max'), ...pointsOf(run, 'min').reverse()].join('L')}Z`)
      .join(''),
  };
}

export type ChartLayout = ReturnType<typeof layOutChart>;
