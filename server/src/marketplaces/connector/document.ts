import {compile, search} from '@jmespath-community/jmespath';
import {load, type Cheerio} from 'cheerio';
import type {AnyNode} from 'domhandler';
import {memoize} from 'es-toolkit';
import {parse} from 'parse5';
import {adapter} from 'parse5-htmlparser2-tree-adapter';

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

// One instance for all documents: each `load` call defines a class, which deoptimizes every query.
const $ = load('');

function parseHtml(html: string): Cheerio<AnyNode> {
  return $(parse(html, {treeAdapter: adapter}));
}

class JsonFragment implements Fragment {
  constructor(private readonly data: unknown) {}

  has(query: string): boolean {
    return this.findValues(query).some(Boolean);
  }

  rows(query: string): Fragment[] {
    return this.findValues(query).map(row => new JsonFragment(row));
  }

  texts(query = '@'): string[] {
    return this.findValues(query)
      .filter(value => typeof value !== 'object')
      .map(String);
  }

  private findValues(query: string): unknown[] {
    const result = search(this.data, compiled(query)) ?? [];
    return Array.isArray(result) ? result : [result];
  }
}

class HtmlFragment implements Fragment {
  constructor(private readonly selection: Cheerio<AnyNode>) {}

  has(query: string): boolean {
    return this.selection.is(query) || this.selection.find(query).length > 0;
  }

  rows(query: string): Fragment[] {
    return Array.from(this.selection.find(query), row => new HtmlFragment($(row)));
  }

  texts(query?: string, attribute?: string): string[] {
    const matches = query ? this.selection.find(query) : this.selection;
    // Creating a selection is slow, and nearly every field has one match.
    const selections = matches.length === 1 ? [matches] : Array.from(matches, node => $(node));
    return selections.map(match => (attribute ? match.attr(attribute) : match.text()) ?? '');
  }
}

/** Throws when the text is not in the format. */
export function parseDocument(text: string, {format, embeddedIn}: DocumentFormat): Fragment {
  if (format === 'json') {
    const json = embeddedIn ? parseHtml(text).find(embeddedIn).first().text() : text;
    return new JsonFragment(JSON.parse(json));
  }
  return new HtmlFragment(parseHtml(text));
}

export function isValidQuery(query: string, format: DocumentFormat['format']): boolean {
  try {
    return Boolean(format === 'json' ? compile(query) : $.root().find(query));
  } catch {
    return false;
  }
}
