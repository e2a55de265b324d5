import {ApiError} from '@hayamimi/core';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {findSession, signedOutError, type Session} from '../accounts/sessions';
import type {Config} from '../config';
import type {Context} from '../context';

const SESSION_COOKIE = 'hayamimi_session';

/** Where people reach this server. */
export const publicOrigin = (request: FastifyRequest, {PUBLIC_URL}: Config): string =>
  PUBLIC_URL ? new URL(PUBLIC_URL).origin : `${request.protocol}://${request.host}`;

export function setSessionCookie(reply: FastifyReply, config: Config, token: string, ms: number) {
  reply.setCookie(SESSION_COOKIE, token, {
    httpOnly: true,
    sameSite: 'strict',
    secure: publicOrigin(reply.request, config).startsWith('https:'),
    path: '/v1',
    maxAge: ms / 1000,
  });
}

/** SameSite trusts sibling subdomains and other ports. This trusts the console's origin alone. */
export function refuseCrossSite(request: FastifyRequest, config: Config): void {
  const {origin, 'sec-fetch-site': site} = request.headers;
  const isOurs = site
    ? site === 'same-origin' || site === 'none'
    : !origin ||
      origin === publicOrigin(request, config) ||
      URL.parse(origin)?.host === request.host;
  if (!isOurs) {
    throw new ApiError('forbidden', 'Requests from other sites are refused.');
  }
}

/** A phone shows a token. Without one, the caller must be a console with its cookie. */
export async function identify(
  context: Context,
  request: FastifyRequest,
  phoneToken: string | undefined,
): Promise<Session> {
  const token = phoneToken ?? request.cookies[SESSION_COOKIE];
  const session = token && (await findSession(context, token, phoneToken ? 'phone' : 'console'));
  if (!session) {
    throw signedOutError();
  }
  if (session.kind === 'console') {
    refuseCrossSite(request, context.config);
  }
  return session;
}

/** Runs before the body is read, so a stranger's upload is refused at once. */
export const authenticate = (context: Context) => async (request: FastifyRequest) => {
  const {endpoint} = request.routeOptions.config;
  if (!endpoint || endpoint.access === 'public') {
    return;
  }
  const bearer = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.session = await identify(context, request, bearer);
  if (endpoint.access === 'phone' && request.session.kind !== 'phone') {
    throw new ApiError('forbidden', 'This can only be done in the app.');
  }
};
