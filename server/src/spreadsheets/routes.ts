import {
  ACTIVE_LIMIT,
  endpoints,
  MAX_IMPORT_BYTES,
  type ImportReport,
  type Tier,
} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {readAccount} from '../accounts/accounts';
import {changeConditions} from '../conditions/changeConditions';
import {listConditions} from '../conditions/queries';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {route} from '../http/route';
import {acceptRawBodies} from './acceptRawBodies';
import {exportCsv} from './exportCsv';
import {planImport} from './planImport';
import {readSheet} from './readSheet';

export function spreadsheetRoutes(app: FastifyInstance, context: Context): void {
  const {db, clock, rateLimits, marketplaces} = context;
  acceptRawBodies(app);

  route(
    app,
    endpoints.importConditions,
    async ({session: {accountId}, request, query, body}) => {
      await rateLimits.spend('bulkChange', request);
      const {language} = query;
      const sheet = readSheet(body, language, marketplaces);
      const exceptions = new Set(query.exceptLines);

      const plan = async (from: Db, {tier}: {tier: Tier}) =>
        planImport(sheet, await listConditions(from, accountId, clock.now()), {
          activeLimit: ACTIVE_LIMIT[tier],
          language,
          addsInstead: line => (query.onMatch === 'add') !== exceptions.has(line),
        });

      if (query.dryRun) {
        return (await plan(db, await readAccount(context, accountId))).report;
      }
      let report: ImportReport | undefined;
      const decide = async (tx: Db, account: {tier: Tier}) => {
        const planned = await plan(tx, account);
        report = planned.report;
        return {save: planned.save, remove: []};
      };
      await changeConditions(context, accountId, decide, {silentPush: 'now'});
      return report!;
    },
    {bodyLimit: MAX_IMPORT_BYTES},
  );

  route(app, endpoints.exportConditions, async ({session, request, reply}) => {
    await rateLimits.spend('bulkChange', request);
    const conditions = await listConditions(db, session.accountId, clock.now());
    reply.header('content-disposition', 'attachment; filename="hayamimi-conditions.csv"');
    return exportCsv(conditions);
  });
}
