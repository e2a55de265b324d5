import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {i18n} from '../../i18n';
import {dateLocale} from '../../i18n/time';

/** Month and day. `parseISO` keeps a bare date on its own day in every time zone. */
export const formatDay = (date: string): string =>
  format(parseISO(date), i18n.t('prices.dayPattern'), {locale: dateLocale()});
