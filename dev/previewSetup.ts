import { openDatabase } from '@/database/database';
import type { SqlConnection } from '@/services/sqlConnection';

import { addSampleProfile } from './sampleProfile';

/** The stored data that a browser test starts from. */
export type PreviewSetup = {
  hasSampleProfile?: boolean;
  /** Stores an active entitlement. Pass it to `createFakeBilling` too, so that the store agrees. */
  isSubscriber?: boolean;
  /** SQL statements that run last. */
  statements?: string;
};

declare global {
  /** Set by the browser test driver before the page's scripts run. */
  var previewSetup: PreviewSetup | undefined;
}

export async function applyPreviewSetup(
  connection: SqlConnection,
  setup: PreviewSetup,
  now: number
) {
  const database = await openDatabase(connection);
  await database.write(async sql => {
    if (setup.hasSampleProfile) await addSampleProfile(sql, now);
    if (setup.isSubscriber) {
      await sql.run(
        `INSERT INTO entitlement (id, active, in_trial, will_renew, checked_at, latest_seen_at)
         VALUES (1, 1, 0, 1, ?, ?)`,
        [now, now]
      );
    }
    if (setup.statements) await sql.execute(setup.statements);
  });
}
