import {DAY, HOUR, MINUTE} from '@hayamimi/core';
import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {intervalToDuration} from 'date-fns/intervalToDuration';
import {enUS} from 'date-fns/locale/en-US';
import {ja} from 'date-fns/locale/ja';
import {currentLanguage, i18n} from '.';

type Time = string | number;

export const dateLocale = () => ({en: enUS, ja})[currentLanguage()];

export const formatDate = (time: Time): string => format(time, 'PP', {locale: dateLocale()});

export const formatDateTime = (time: Time): string => format(time, 'PPp', {locale: dateLocale()});

/** A length of time in its largest unit, as in "4 seconds". */
export const formatSpan = (ms: number): string =>
  formatDistanceStrict(ms, 0, {locale: dateLocale(), roundingMethod: 'floor'});

export function formatAgo(time: string, now: number): string {
  const ms = now - Date.parse(time);
  return ms < MINUTE ? i18n.t('common.justNow') : i18n.t('common.ago', {span: formatSpan(ms)});
}

/** `formatAgo` with abbreviated units, as in "12m ago". */
export function formatAgoShort(time: string, now: number): string {
  const ms = now - Date.parse(time);
  if (ms >= DAY) {
    return i18n.t('common.daysAgo', {days: Math.floor(ms / DAY)});
  }
  if (ms >= HOUR) {
    return i18n.t('common.hoursAgo', {hours: Math.floor(ms / HOUR)});
  }
  return ms >= MINUTE
    ? i18n.t('common.minutesAgo', {minutes: Math.floor(ms / MINUTE)})
    : i18n.t('common.justNow');
}

/** A countdown in its two largest units, as in "9m 05s left". */
export function formatTimeLeft(ms: number): string {
  const {minutes = 0, seconds = 0} = intervalToDuration({start: 0, end: ms % HOUR});
  const hours = Math.floor((ms % DAY) / HOUR);
  if (ms >= DAY) {
    return i18n.t('common.daysLeft', {days: Math.floor(ms / DAY), hours});
  }
  return ms >= HOUR
    ? i18n.t('common.hoursLeft', {hours, minutes})
    : i18n.t('common.minutesLeft', {minutes, seconds: String(seconds).padStart(2, '0')});
}
