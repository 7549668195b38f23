import { reloadAppAsync } from 'expo';

import { openDatabase } from '@/database/database';
import { resetProgress } from '@/database/resetProgress';
import type { SqlConnection } from '@/services/sqlConnection';

import { addSampleProfile } from './sampleProfile';

const STORAGE_KEY = 'devPanel.isSampleRequested';

/** The sample is written during a reload, while the app has no transaction or cached query. */
export function requestSampleProgress(): Promise<void> {
  localStorage.setItem(STORAGE_KEY, 'true');
  return reloadAppAsync();
}

export async function loadRequestedSample(connection: SqlConnection, now: number): Promise<void> {
  if (localStorage.getItem(STORAGE_KEY) === null) return;
  localStorage.removeItem(STORAGE_KEY);
  const database = await openDatabase(connection);
  await database.write(async sql => {
    await resetProgress(sql);
    await addSampleProfile(sql, now);
  });
}
