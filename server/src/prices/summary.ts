import {formatYen, type Language} from '@hayamimi/core';
import type {WeeklyPrices} from './weeklyPrices';

// Smaller moves in a weekly average are noise.
const STEADY_BELOW_PERCENT = 5;

interface Week {
  date: string;
  average: string;
}

interface Sentences {
  notEnough: string;
  range(sales: number, lowest: string, highest: string): string;
  oneWeek(week: Week): string;
  steady(first: Week, last: Week): string;
  moved(first: Week, last: Week, percent: number): string;
}

const SENTENCES: Record<Language, Sentences> = {
  en: {
    notEnough: 'Not enough data.',
    range: (sales, lowest, highest) => `${sales} sales in 12 weeks, from ${lowest} to ${highest}. `,
    oneWeek: week => `All were in the week of ${week.date}, at ${week.average} on average.`,
    steady: (first, last) =>
      `The average was ${last.average} in the week of ${last.date}, close to the ${first.average} of the week of ${first.date}.`,
    moved: (first, last, percent) =>
      `The average was ${last.average} in the week of ${last.date}, ${percent > 0 ? 'up' : 'down'} ${Math.abs(percent)}% from ${first.average} in the week of ${first.date}.`,
  },
  ja: {
    notEnough: 'データが足りません。',
    range: (sales, lowest, highest) => `12週間の取引は${sales}件で、${lowest}〜${highest}でした。`,
    oneWeek: week => `すべて${week.date}の週の取引で、平均は${week.average}です。`,
    steady: (first, last) =>
      `${last.date}の週の平均は${last.average}で、${first.date}の週の${first.average}とほぼ同じです。`,
    moved: (first, last, percent) =>
      `${last.date}の週の平均は${last.average}で、${first.date}の週の${first.average}から${Math.abs(percent)}%${percent > 0 ? '上がり' : '下がり'}ました。`,
  },
};

/** Says what the chart shows, and nothing that it does not. */
export function summarize(
  {weeks, sampleSize}: Pick<WeeklyPrices, 'weeks' | 'sampleSize'>,
  language: Language,
): string {
  const say = SENTENCES[language];
  const [first, last] = [weeks.at(0), weeks.at(-1)];
  if (!first || !last) {
    return say.notEnough;
  }
  const dates = new Intl.DateTimeFormat(language, {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const word = ({weekStart, avg}: typeof first) => ({
    date: dates.format(new Date(weekStart)),
    average: formatYen(avg),
  });
  const range = say.range(
    sampleSize,
    formatYen(Math.min(...weeks.map(week => week.min))),
    formatYen(Math.max(...weeks.map(week => week.max))),
  );
  if (first === last) {
    return range + say.oneWeek(word(first));
  }
  const percent = Math.round(((last.avg - first.avg) * 100) / Math.max(first.avg, 1));
  return Math.abs(percent) < STEADY_BELOW_PERCENT
    ? range + say.steady(word(first), word(last))
    : range + say.moved(word(first), word(last), percent);
}
