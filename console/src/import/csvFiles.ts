import {CSV_COLUMNS, endpoints, STANDARD_CSV_FIELDS} from '@hayamimi/core';
import {formatISO} from 'date-fns';
import {t} from 'i18next';
import {untilSaved} from '../conditions/store';
import {api} from '../services/api';

export const STANDARD_HEADER = STANDARD_CSV_FIELDS.map(field => CSV_COLUMNS[field]);

function saveCsv(name: string, text: string) {
  // Excel needs the byte order mark to open UTF-8, and a browser drops it when it reads a reply.
  const href = URL.createObjectURL(new Blob(['\ufeff', text], {type: 'text/csv'}));
  Object.assign(document.createElement('a'), {href, download: `hayamimi-${name}.csv`}).click();
  setTimeout(() => URL.revokeObjectURL(href));
}

export async function saveExport() {
  await untilSaved();
  const today = formatISO(Date.now(), {representation: 'date'});
  saveCsv(`conditions-${today}`, await api(endpoints.exportConditions));
}

export function saveTemplate() {
  const examples = t('import.templateRows', {returnObjects: true});
  saveCsv('template', [STANDARD_HEADER.join(), ...examples, ''].join('\r\n'));
}
