import {SECOND} from '@hayamimi/core';

// The database's integer. No second-hand listing comes near it.
const LARGEST_NUMBER = 2 ** 31 - 1;
const EARLIEST_TIME = Date.UTC(1990, 0);
const LATEST_TIME = Date.UTC(9999, 0);

const AMOUNT = String.raw`(?<![\d.,万千-])(\d{1,3}(?:,\d{3})+|\d+)(?:\.0+)?(?![\d万千]|[.,]\d)`;
const PRICE = new RegExp(String.raw`^${AMOUNT}$|[¥\\]\s*${AMOUNT}|${AMOUNT}\s*円`);

/** The first amount in the text, as a buy-now price follows the bid. Undefined if there is none. */
export function parsePrice(text: string): number | undefined {
  const digits = PRICE.exec(text.normalize('NFKC'))?.slice(1).find(Boolean);
  return digits === undefined ? undefined : parseCount(digits);
}

export function parseCount(text: string): number | undefined {
  const count = Number(/\d[\d,]*/.exec(text.normalize('NFKC'))?.[0].replaceAll(',', ''));
  return count <= LARGEST_NUMBER ? count : undefined;
}

const ZONED_TIME = /\d:\d\d(:\d\d(\.\d+)?)? ?(Z|[+-]\d\d:?\d\d)$/i;
const JAPAN_TIME = /(\d{4})\D+(\d\d?)\D+(\d\d?)(?:\D+(\d\d?)[:時]\s*(\d\d?)(?:[:分]\s*(\d\d?))?)?/;

function toEpochMs(text: string): number {
  if (/^\d+(\.\d+)?$/.test(text)) {
    // As seconds, a number this large would be thousands of years away.
    return Number(text) > EARLIEST_TIME ? Number(text) : Number(text) * SECOND;
  }
  if (ZONED_TIME.test(text)) {
    return Date.parse(text);
  }
  const parts: (string | undefined)[] = JAPAN_TIME.exec(text)?.slice(1) ?? [];
  const [year, month, day, hour, minute, second] = parts.map(part => (part ?? '').padStart(2, '0'));
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}+09:00`);
}

/** Epoch seconds, ISO with an offset, or Japan time with no zone. Undefined for anything else. */
export function parseTime(text: string): Date | undefined {
  const ms = toEpochMs(text.normalize('NFKC'));
  return ms >= EARLIEST_TIME && ms <= LATEST_TIME ? new Date(ms) : undefined;
}
