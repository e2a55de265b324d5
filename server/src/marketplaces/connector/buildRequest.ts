import {isPlainObject, mapValues} from 'es-toolkit';
import type {RequestTemplate} from './profile';

const PLACEHOLDER = /\{(\w+|env\.\w+)\}/g;
export const ENV_PREFIX = 'env.';

export type Placeholders = Record<string, string | number | null | undefined>;

export interface OutgoingRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export const placeholdersIn = ({url, headers, json, form}: RequestTemplate): string[] =>
  Array.from(JSON.stringify([url, headers, json, form]).matchAll(PLACEHOLDER), ([, name]) => name!);

/** Fills a template. Values are escaped for where they land, so a keyword stays a keyword. */
export function buildRequest(template: RequestTemplate, values: Placeholders): OutgoingRequest {
  const fill = (text: string, escape: (value: string) => string = String) =>
    text.replace(PLACEHOLDER, (_, name: string) => escape(String(values[name] ?? '')));

  // A string that is one placeholder takes the value's own type, and is left out without one.
  const fillJson = (node: unknown): unknown => {
    if (typeof node === 'string') {
      const isSole = node.match(PLACEHOLDER)?.[0] === node;
      return isSole ? (values[node.slice(1, -1)] ?? undefined) : fill(node);
    }
    if (Array.isArray(node)) {
      return node.map(fillJson);
    }
    return isPlainObject(node) ? mapValues(node, fillJson) : node;
  };

  const url = new URL(fill(template.url, encodeURIComponent));
  url.search = url.search
    .slice(1)
    .split('&')
    .filter(pair => !/^[^=]*=$/.test(pair))
    .join('&');
  const headers = Object.fromEntries(
    Object.entries(template.headers).map(([name, value]) => [name.toLowerCase(), fill(value)]),
  );
  const request = {method: template.method, url: url.href, headers};
  const withBody = (type: string, body: string) => ({
    ...request,
    headers: {'content-type': type, ...headers},
    body,
  });

  if (template.form) {
    const form = new URLSearchParams(mapValues(template.form, value => fill(value)));
    return withBody('application/x-www-form-urlencoded', form.toString());
  }
  return template.json === undefined
    ? request
    : withBody('application/json', JSON.stringify(fillJson(template.json)));
}
