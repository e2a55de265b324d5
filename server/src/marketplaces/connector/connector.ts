import {toItemId} from '@hayamimi/core';
import type {Environment} from '../../config';
import {UsageError} from '../../runtime/runMain';
import {SourceError, type ListQuery, type MarketplaceSource} from '../source';
import {buildRequest, ENV_PREFIX, placeholdersIn, type Placeholders} from './buildRequest';
import {originOf, type Profile, type RequestTemplate} from './profile';
import {pageValueOf, readItemReply, readListReply} from './readReply';
import {send} from './send';

/** The one HTTP connector. Everything particular to a marketplace is in its profile. */
export function createConnector(profile: Profile, env: Environment): MarketplaceSource {
  const {id, name, color, pacing, timeResolutionSeconds, requests, encoding} = profile;
  const origins = profile.hosts.map(originOf);
  const userAgent = `Hayamimi/1.0 (listing watcher${env.PUBLIC_URL ? `; +${env.PUBLIC_URL}` : ''})`;
  const secrets = readSecrets(profile, env);

  const ask = (template: RequestTemplate, values: Placeholders, signal: AbortSignal) =>
    send(buildRequest(template, {...values, ...secrets}), {origins, encoding, userAgent}, signal);

  // Plain search stands in for what a marketplace lacks: its results hold sold items too.
  const templateFor = (query: ListQuery) =>
    requests[query.kind === 'search' && query.sort === 'cheapest' ? 'cheapest' : query.kind] ??
    requests.search;

  return {
    info: {
      id,
      name,
      color,
      origins,
      pacing,
      timeResolutionSeconds,
      probeKeyword: requests.newest ? null : (profile.probeKeyword ?? null),
      hasAuctions: profile.listReply.fields.isAuction !== undefined,
      sorts: requests.cheapest ? ['newest', 'cheapest'] : ['newest'],
    },

    async list(query, cursor, signal) {
      const template = templateFor(query);
      const shape = template.reply ?? profile.listReply;
      const reply = await ask(template, {...query, page: pageValueOf(shape, cursor)}, signal);
      return readListReply(profile, shape, reply, cursor);
    },

    async item(nativeId, signal) {
      // Escaping leaves dots alone, and in a path these would climb to another page.
      if (/^\.+$/.test(nativeId)) {
        return null;
      }
      const listing = readItemReply(profile, await ask(requests.item, {id: nativeId}, signal));
      if (listing && listing.id !== toItemId(id, nativeId)) {
        throw new SourceError('unreadable', `Asked for item ${nativeId} and got ${listing.id}`);
      }
      return listing;
    },
  };
}

/** The value of each `{env.NAME}` placeholder in the profile's requests. */
function readSecrets(profile: Profile, env: Environment): Placeholders {
  const secrets: Placeholders = {};
  const placeholders = Object.values(profile.requests).flatMap(placeholdersIn);
  for (const placeholder of placeholders.filter(name => name.startsWith(ENV_PREFIX))) {
    const variable = placeholder.slice(ENV_PREFIX.length);
    if (!env[variable]) {
      throw new UsageError(`${variable}: must be set, as the profile of ${profile.name} uses it`);
    }
    secrets[placeholder] = env[variable];
  }
  return secrets;
}
