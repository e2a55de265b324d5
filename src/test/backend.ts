import {ApiError, draftOf, ERROR_STATUS} from '@hayamimi/core';
import axios from 'axios';
import {aCondition, idOf, NOW} from './examples';

const PAGE_SIZE = 50;

const refuse = (code, details = {}) => {
  throw new ApiError(code, code, details);
};

/**
 * Answers the app's requests in memory, so that a test can lose a request or a reply at will.
 * The browser tests check the same calls against the real server.
 */
export function startBackend() {
  const backend = {
    account: {
      id: idOf(0),
      providerLinks: {},
      tier: 'free',
      proSource: 'none',
      proExpiresAt: null,
      lapse: null,
      notifications: {enabled: true, quietHours: null, timeZone: 'Asia/Tokyo'},
      consoleSessionCount: 0,
      createdAt: NOW,
    },
    capabilities: {
      push: true,
      purchases: false,
      mail: false,
      sms: false,
      apple: null,
      google: null,
      consoleUrl: 'https://console.example',
    },
    tokens: ['first-token'],
    conditions: new Map(),
    matches: [],
    activeLimit: Infinity,
    requests: [],
    /** One is used up by each request: `request_lost`, `reply_lost`, an error code, or null. */
    faults: [],
    /** Routes, such as `get matches`, that answer every request with a 500. */
    failingRoutes: [],
    addConditions: conditions => conditions.forEach(each => backend.conditions.set(each.id, each)),
  };

  const storedAt = (id, version) => {
    const current = backend.conditions.get(id) ?? refuse('not_found');
    return current.version === version ? current : refuse('version_conflict', {current});
  };

  const routes = {
    'post accounts': () => {
      backend.tokens.push(`token-${backend.requests.length}`);
      return {accountId: backend.account.id, token: backend.tokens.at(-1)};
    },
    'get account': () => backend.account,
    'delete session': () => undefined,
    'get capabilities': () => backend.capabilities,
    'post purchases': () => Object.assign(backend.account, {tier: 'pro', proSource: 'lifetime'}),
    'get marketplaces': () => ({
      now: NOW,
      marketplaces: [
        {
          id: 'A',
          name: 'Alpha',
          color: '#123456',
          origins: ['https://a.example'],
          delayed: false,
          delayReason: null,
          lastCheckedAt: NOW,
        },
      ],
    }),
    'get conditions': () => ({conditions: [...backend.conditions.values()]}),
    'put conditions': ({id, body}) => {
      const isNew = body.version === 0 && !backend.conditions.has(id);
      const version = isNew ? 1 : storedAt(id, body.version).version + 1;
      const othersActive = [...backend.conditions.values()].filter(
        each => each.active && each.id !== id,
      );
      if (body.active && othersActive.length >= backend.activeLimit) {
        refuse('active_limit');
      }
      return backend.conditions.set(id, aCondition(0, {...draftOf(body), id, version})).get(id);
    },
    'delete conditions': ({id, query}) =>
      void backend.conditions.delete(storedAt(id, Number(query.get('version'))).id),
    'get matches': ({query}) => {
      const rest = backend.matches.filter(
        match => match.scheduledFor < (query.get('cursor') ?? '9'),
      );
      const matches = rest.slice(0, PAGE_SIZE);
      return {matches, nextCursor: rest.length > PAGE_SIZE ? matches.at(-1).scheduledFor : null};
    },
    'get items': ({id}) => ({
      item: backend.matches.find(match => match.item.id === id)?.item ?? refuse('not_found'),
      stale: false,
    }),
  };

  const answer = ({method, url, data, headers}, fault) => {
    const {pathname, searchParams: query} = new URL(url, 'https://api.example');
    const [, , resource, id] = decodeURIComponent(pathname).split('/');
    try {
      if (fault in ERROR_STATUS) {
        refuse(fault);
      }
      if (
        resource !== 'accounts' &&
        !backend.tokens.includes(headers.Authorization.split(' ')[1])
      ) {
        refuse('unauthorized');
      }
      const route = `${method} ${resource}`;
      if (backend.failingRoutes.includes(route)) {
        refuse('internal');
      }
      const reply = routes[route]({id, query, body: data && JSON.parse(data)});
      return {status: reply ? 200 : 204, data: reply};
    } catch ({code, message, details}) {
      return {status: ERROR_STATUS[code], data: {error: {code, message, ...details}}};
    }
  };

  axios.defaults.adapter = async request => {
    backend.requests.push(`${request.method} ${request.url}`);
    const fault = backend.faults.shift();
    const reply = fault !== 'request_lost' && answer(request, fault);
    if (!reply || fault === 'reply_lost') {
      throw new Error('Network Error');
    }
    return reply;
  };

  return backend;
}
