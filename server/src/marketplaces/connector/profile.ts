import {
  categorySchema,
  itemConditionSchema,
  itemSchema,
  keywordSchema,
  marketplaceIdSchema,
} from '@hayamimi/core';
import {attempt} from 'es-toolkit';
import {z} from 'zod';
import {isValidQuery, type DocumentFormat} from './document';
import {validateRequest, type RequestName} from './validateRequest';

// docs/marketplace-profiles.md explains every key.

const text = z.string().min(1);
const seconds = z.number().positive();
const pattern = text.refine(
  source => !attempt(() => RegExp(source, 'u'))[0],
  'Not a regular expression',
);

const queryIn = (format: DocumentFormat['format']) =>
  text.refine(
    query => isValidQuery(query, format),
    format === 'json' ? 'Not a JMESPath expression' : 'Not a CSS selector',
  );

function repliesIn<Format extends DocumentFormat['format']>(format: Format) {
  const query = queryIn(format);
  const field = z.preprocess(
    given => (typeof given === 'string' ? {select: given} : given),
    z.strictObject({
      select: query.optional(),
      attribute: text.optional(),
      pattern: pattern.optional(),
    }),
  );
  const fields = z.strictObject({
    id: field,
    title: field,
    price: field,
    pageUrl: field.optional(),
    thumbnail: field.optional(),
    photos: field.optional(),
    itemCondition: field.optional(),
    category: field.optional(),
    status: field.optional(),
    bidCount: field.optional(),
    listedAt: field.optional(),
    bumpedAt: field.optional(),
    endsAt: field.optional(),
    soldAt: field.optional(),
    hasNoPrice: query.optional(),
    isAuction: query.optional(),
    isPromoted: query.optional(),
  });
  const common = {format: z.literal(format), embeddedIn: queryIn('html').optional(), fields};
  return {
    list: z.strictObject({
      ...common,
      results: query,
      noResults: query,
      paging: z.discriminatedUnion('by', [
        z.strictObject({by: z.literal('token'), next: field}),
        z.strictObject({
          by: z.literal('page'),
          first: z.int().default(1),
          hasNext: query.optional(),
        }),
        z.strictObject({
          by: z.literal('offset'),
          first: z.int().default(0),
          pageSize: z.int().positive(),
          hasNext: query.optional(),
        }),
      ]),
    }),
    item: z.strictObject({...common, result: query, gone: query.optional()}),
  };
}

const json = repliesIn('json');
const html = repliesIn('html');
const listReply = z.discriminatedUnion('format', [json.list, html.list]);

const request = z.strictObject({
  method: z.enum(['GET', 'POST']).default('GET'),
  url: text,
  headers: z.record(text, z.string()).default({}),
  json: z.json().optional(),
  form: z.record(text, z.string()).optional(),
});
const listRequest = request.extend({reply: listReply.optional()});

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Only this machine is reached without TLS. */
export const originOf = (host: string): string =>
  new URL(`${LOOPBACK.test(host) ? 'http' : 'https'}://${host}`).origin;

export const profileSchema = z
  .strictObject({
    id: marketplaceIdSchema,
    name: text.max(30),
    color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Use #RRGGBB'),
    hosts: z
      .array(
        text.refine(host => URL.parse(`x://${host}`)?.host === host, {
          error: 'Not a host',
          abort: true,
        }),
      )
      .min(1),
    pacing: z.strictObject({
      requestsPerSecond: z.number().positive(),
      timeoutSeconds: seconds.default(10),
      pollSeconds: z.number().min(0).default(2),
      probeSeconds: seconds.default(60),
      maxPages: z.int().positive().default(50),
      lateRowSeconds: z.number().min(0).default(90),
      sweepSeconds: seconds.default(60),
      longestBackoffSeconds: seconds.default(60),
      frozenAfterSeconds: seconds.optional(),
    }),
    timeResolutionSeconds: seconds.default(1),
    encoding: text
      .refine(label => !attempt(() => new TextDecoder(label))[0], 'Not an encoding')
      .default('utf-8'),
    probeKeyword: keywordSchema.optional(),
    pageUrl: text.optional(),
    blockedText: text.optional(),
    requests: z.strictObject({
      newest: listRequest.optional(),
      search: listRequest,
      cheapest: listRequest.optional(),
      sold: listRequest.optional(),
      item: request,
    }),
    listReply,
    itemReply: z.discriminatedUnion('format', [json.item, html.item]),
    itemConditions: z.record(text, itemConditionSchema).default({}),
    categories: z.record(text, categorySchema).default({}),
    statuses: z.record(text, itemSchema.shape.status).default({}),
  })
  .superRefine((profile, context) => {
    const {requests, hosts, pageUrl, itemReply} = profile;
    const addIssue = (path: string, message: string) =>
      context.addIssue({code: 'custom', path: path.split('.'), message});
    const requireOwnHost = (url: string, path: string) => {
      if (!hosts.some(host => url.startsWith(`${originOf(host)}/`))) {
        addIssue(path, 'Must start with https://, one of "hosts" and a slash');
      }
    };

    if (!requests.newest && !profile.probeKeyword) {
      addIssue('probeKeyword', 'Needed without "newest"');
    }
    for (const [name, template] of Object.entries(requests)) {
      requireOwnHost(template.url, `requests.${name}.url`);
      for (const message of validateRequest(name as RequestName, template)) {
        addIssue(`requests.${name}`, message);
      }
    }
    if (pageUrl) {
      requireOwnHost(pageUrl, 'pageUrl');
      if (!pageUrl.includes('{id}')) {
        addIssue('pageUrl', 'Must use {id}');
      }
    } else if (!profile.listReply.fields.pageUrl || !itemReply.fields.pageUrl) {
      addIssue('pageUrl', 'Needed unless both replies map "pageUrl"');
    }
  });

export type Profile = z.output<typeof profileSchema>;
export type RequestTemplate = z.output<typeof request>;
export type ListReply = Profile['listReply'];
export type Fields = ListReply['fields'];
export type Field = Fields['id'];
