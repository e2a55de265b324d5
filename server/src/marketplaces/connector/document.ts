import {compile, search} from '@jmespath-community/jmespath';
import {load, type Cheerio, type CheerioAPI} from 'cheerio';
import type {AnyNode} from 'domhandler';
import {memoize} from 'es-toolkit';

/** A reply, or one row of it. Queries are JMESPath in JSON and CSS selectors in HTML. */
export interface Fragment {
  has(query: string): boolean;
  rows(query: string): Fragment[];
  /** Without a query, the fragment's own text or attribute. */
  texts(query?: string, attribute?: string): string[];
}

export interface DocumentFormat {
  format: 'json' | 'html';
  /** For JSON inside HTML: the selector of the element that holds it. */
  embeddedIn?: string;
}

const compiled = memoize((query: string) => compile(query));

function jsonFragment(data: unknown): Fragment {
  const find = (query: string): unknown[] => [search(data, compiled(query)) ?? []].flat();
  return {
    has: query => find(query).some(Boolean),
    rows: query => find(query).map(jsonFragment),
    texts: (query = '@') =>
      find(query)
        .filter(value => typeof value !== 'object')
        .map(String),
  };
}

function htmlFragment($: CheerioAPI, self: Cheerio<AnyNode>): Fragment {
  const find = (query: string) =>
    self
      .find(query)
      .toArray()
      .map(element => $(element));
  return {
    has: query => self.is(query) || self.find(query).length > 0,
    rows: query => find(query).map(row => htmlFragment($, row)),
    texts: (query, attribute) =>
      (query ? find(query) : [self]).map(
        found => (attribute ? found.attr(attribute) : found.text()) ?? '',
      ),
  };
}

/** Throws when the text is not in the format. */
export function parseDocument(text: string, {format, embeddedIn}: DocumentFormat): Fragment {
  if (format === 'json') {
    return jsonFragment(JSON.parse(embeddedIn ? load(text)(embeddedIn).first().text() : text));
  }
  const $ = load(text);
  return htmlFragment($, $.root());
}

export function isValidQuery(query: string, format: DocumentFormat['format']): boolean {
  try {
    return Boolean(format === 'json' ? compile(query) : load('').root().find(query));
  } catch {
    return false;
  }
}
