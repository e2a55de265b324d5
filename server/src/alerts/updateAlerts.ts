import {sql, type Updateable} from 'kysely';
import {relationOf} from '../db/bulk';
import type {Db} from '../db/database';
import type {Tables} from '../db/schema';
import type {AlertKey} from './claimAlerts';

/** Changes many alerts, each in its own way, in one statement. A settled alert stays settled. */
export async function updateAlerts<Alert extends AlertKey>(
  db: Db,
  alerts: Alert[],
  changesFor: (alert: Alert) => Updateable<Tables['alerts']>,
) {
  if (!alerts[0]) {
    return;
  }
  const rows = alerts.map(alert => {
    const {itemId, kind, accountId} = alert;
    return {itemId, kind, accountId, ...changesFor(alert)};
  });
  const assignments = Object.keys(changesFor(alerts[0])).map(
    column => sql`${sql.ref(column)} = ${sql.ref(`changed.${column}`)}`,
  );
  await sql`
    update alerts set ${sql.join(assignments)}
    from ${relationOf('alerts', rows)} changed
    where (alerts.item_id, alerts.kind, alerts.account_id)
      = (changed.item_id, changed.kind, changed.account_id)
      and not alerts.settled`.execute(db);
}
