import {endpoints} from '@hayamimi/core';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {queueNotice} from '../alerts/notices';
import type {Context} from '../context';
import {publicOrigin, setSessionCookie} from '../http/authenticate';
import {route} from '../http/route';
import {publishChange} from '../live/publish';
import {createAccount, deleteAccount, readAccount} from './accounts';
import {claimPushToken, endSessions} from './sessions';

export function accountRoutes(app: FastifyInstance, context: Context): void {
  const {db, clock, config, identity, rateLimits} = context;

  const forgetCookie = (reply: FastifyReply) => {
    if (reply.request.session?.kind === 'console') {
      setSessionCookie(reply, config, '', 0);
    }
  };

  route(app, endpoints.getCapabilities, async ({request}) => ({
    push: Boolean(context.push),
    purchases: Boolean(context.purchases),
    mail: Boolean(context.mail),
    sms: Boolean(context.sms),
    apple: identity.apple ? {webClientId: identity.apple.webClientId} : null,
    google: identity.google ? {webClientId: identity.google.webClientId} : null,
    consoleUrl: publicOrigin(request, config),
  }));

  route(app, endpoints.createAccount, async ({request}) => {
    await rateLimits.spend('signUp', request);
    return createAccount(context);
  });

  route(app, endpoints.getAccount, ({session}) => readAccount(context, session.accountId));

  route(app, endpoints.deleteAccount, async ({session, reply}) => {
    await deleteAccount(db, session.accountId);
    forgetCookie(reply);
  });

  route(app, endpoints.signOut, async ({session: {accountId, tokenHash}, reply}) => {
    await endSessions(db, {accountId, tokenHash});
    forgetCookie(reply);
  });

  route(app, endpoints.registerPushToken, ({session, body}) =>
    claimPushToken(db, session, body.token),
  );

  route(app, endpoints.saveNotificationSettings, async ({session: {accountId}, body}) => {
    await db
      .updateTable('accounts')
      .set({notifications: body})
      .where('id', '=', accountId)
      .execute();
    await publishChange(db, accountId, 'account');
    return readAccount(context, accountId);
  });

  route(app, endpoints.sendTestAlert, async ({session, request}) => {
    await rateLimits.spend('testAlert', request);
    await queueNotice(db, session.accountId, {topic: 'test'}, clock.now());
  });
}
