import {difference} from 'es-toolkit';
import {ENV_PREFIX, placeholdersIn} from './buildRequest';
import type {RequestTemplate} from './profile';

const KNOWN_PLACEHOLDERS = ['keyword', 'page', 'priceMin', 'priceMax', 'id'];

// Without these, every call would make the same request and listings would be missed silently.
const REQUIRED_PLACEHOLDERS = {
  newest: ['page'],
  search: ['keyword', 'page'],
  cheapest: ['keyword', 'page'],
  sold: ['keyword', 'page'],
  item: ['id'],
};

export type RequestName = keyof typeof REQUIRED_PLACEHOLDERS;

/** Returns an error message for each defect of the request template. */
export function validateRequest(name: RequestName, template: RequestTemplate): string[] {
  const used = placeholdersIn(template).filter(placeholder => !placeholder.startsWith(ENV_PREFIX));
  const errors = [
    ...difference(used, KNOWN_PLACEHOLDERS).map(unknown => `Unknown placeholder {${unknown}}`),
    ...difference(REQUIRED_PLACEHOLDERS[name], used).map(missing => `Must use {${missing}}`),
  ];
  const bodyCount = [template.json, template.form].filter(body => body !== undefined).length;
  if (bodyCount > 0 && template.method === 'GET') {
    errors.push('"json" and "form" need "method": "POST"');
  }
  if (bodyCount > 1) {
    errors.push('Use "json" or "form", not both');
  }
  return errors;
}
