import {ApiError, DAY, endpoints, normalizeConsoleCode} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {readAccount} from '../accounts/accounts';
import {endSessions, startSession} from '../accounts/sessions';
import type {Context} from '../context';
import {refuseCrossSite, setSessionCookie} from '../http/authenticate';
import {route} from '../http/route';
import {findLinkedAccount} from '../identity/links';
import {verifyIdentity} from '../identity/verifyIdentity';
import {publishChange} from '../live/publish';
import {dateOn} from '../runtime/clock';
import {codeMessage} from './codeMessage';
import {issueCode, redeemCode, requireOwnCode} from './codes';

const SESSION_LIFETIME_MS = 30 * DAY;

export function consoleAccessRoutes(app: FastifyInstance, context: Context): void {
  const {db, clock, config, rateLimits} = context;

  route(app, endpoints.issueConsoleCode, async ({session, request}) => {
    await rateLimits.spend('codeIssue', request);
    return issueCode(context, session.accountId);
  });

  route(app, endpoints.sendConsoleCode, async ({session, request, body}) => {
    const {channel, to} = body.recipient;
    const sender = context[channel];
    if (!sender) {
      throw new ApiError('not_configured', `Sending by ${channel} is off on this server.`);
    }
    await requireOwnCode(context, session.accountId, body.code);
    await rateLimits.spend('codeSend', request, to.toLowerCase());
    // Never the Host header: the caller could have us mail any link.
    const message = codeMessage(normalizeConsoleCode(body.code), body.language, config.PUBLIC_URL);
    await sender.send({to, ...message}).catch((err: unknown) => {
      request.log.error({err, channel}, 'A console code was not sent');
      throw new ApiError('unavailable', 'The code could not be sent. Try again.');
    });
  });

  route(app, endpoints.signInToConsole, async ({request, reply, body}) => {
    refuseCrossSite(request, config);
    await rateLimits.spend('consoleSignIn', request);
    const accountId =
      'code' in body
        ? await redeemCode(context, body.code)
        : await findLinkedAccount(db, await verifyIdentity(context, body));
    if (!accountId) {
      throw new ApiError('not_found', 'No account has this sign-in. Link it in the app first.');
    }
    const expiresAt = dateOn(clock, SESSION_LIFETIME_MS);
    const token = await startSession(db, {accountId, kind: 'console', expiresAt});
    setSessionCookie(reply, config, token, SESSION_LIFETIME_MS);
    await publishChange(db, accountId, 'account');
    return readAccount(context, accountId);
  });

  route(app, endpoints.endConsoleSessions, ({session: {accountId}}) =>
    endSessions(db, {accountId, kind: 'console'}),
  );
}
