import {DAY, isOnOrigin, SECOND} from '@hayamimi/core';
import {clamp} from 'es-toolkit';
import {fetch, type Response} from 'undici';
import {systemClock} from '../../runtime/clock';
import {SourceError} from '../source';
import type {OutgoingRequest} from './buildRequest';
import type {Reply} from './readReply';

const MAX_REPLY_BYTES = 10 * 1024 * 1024;
const MAX_REDIRECTS = 3;
const DEFAULT_RETRY_AFTER_MS = 5 * SECOND;
// An empty result or a removed item can come with these, so their bodies are read too.
const NOT_FOUND = [404, 410];

interface Destination {
  origins: readonly string[];
  encoding: string;
  userAgent: string;
}

/** Makes one request, never beyond the marketplace's own hosts. */
export async function send(
  request: OutgoingRequest,
  destination: Destination,
  signal: AbortSignal,
): Promise<Reply> {
  try {
    const response = await follow(request, destination, signal, MAX_REDIRECTS);
    const {url, status} = response;
    if (!response.ok && !NOT_FOUND.includes(status)) {
      await response.body?.cancel();
      throw refusalOf(response);
    }
    return {
      url,
      status,
      text: new TextDecoder(destination.encoding).decode(await readBody(response)),
    };
  } catch (error) {
    if (error instanceof SourceError) {
      throw error;
    }
    // Only the code: a message can quote the address or a header, and with it a secret.
    const {name, cause} = error as Error & {cause?: {code?: string}};
    throw new SourceError(
      'unreachable',
      signal.aborted ? 'No answer in time' : (cause?.code ?? name),
    );
  }
}

async function follow(
  request: OutgoingRequest,
  destination: Destination,
  signal: AbortSignal,
  redirectsLeft: number,
): Promise<Response> {
  if (!isOnOrigin(request.url, destination.origins)) {
    throw new SourceError('blocked', 'Redirected to a host that the profile does not allow');
  }
  const headers = {...request.headers, 'user-agent': destination.userAgent};
  const response = await fetch(request.url, {...request, headers, signal, redirect: 'manual'});
  const location = response.headers.get('location');
  if (Math.floor(response.status / 100) !== 3 || !location || redirectsLeft === 0) {
    return response;
  }
  await response.body?.cancel();
  const url = new URL(location, request.url).href;
  const keepsMethod = response.status === 307 || response.status === 308;
  const next: OutgoingRequest = keepsMethod ? {...request, url} : {method: 'GET', url, headers};
  return follow(next, destination, signal, redirectsLeft - 1);
}

/** Counts after decompression, so that a small reply cannot unfold into a huge one. */
async function readBody({body}: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_REPLY_BYTES) {
      throw new SourceError('unreadable', 'The reply is larger than 10 MB');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function refusalOf({status, headers}: Response): SourceError {
  const message = `HTTP ${status}`;
  const retryAfterMs = parseRetryAfter(headers.get('retry-after') ?? '');
  if (status === 429) {
    return new SourceError('rate_limited', message, retryAfterMs ?? DEFAULT_RETRY_AFTER_MS);
  }
  const isBlock = status === 401 || status === 403;
  return new SourceError(isBlock ? 'blocked' : 'unreachable', message, retryAfterMs);
}

function parseRetryAfter(value: string): number | undefined {
  const ms = /^\d+$/.test(value) ? Number(value) * SECOND : Date.parse(value) - systemClock.now();
  return Number.isNaN(ms) ? undefined : clamp(ms, 0, DAY);
}
