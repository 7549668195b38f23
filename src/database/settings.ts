import type { SqlConnection } from '@/services/sqlConnection';
import type { ColorScheme } from '@/theme';

import { useStoredMutation, useStoredQuery } from './hooks';

export type Settings = { fontSize: number; editorTheme: ColorScheme };

export async function getSettings(sql: SqlConnection): Promise<Settings> {
  const [settings] = await sql.getAll<Settings>(
    'SELECT font_size AS fontSize, editor_theme AS editorTheme FROM settings'
  );
  return settings;
}

export async function updateSettings(sql: SqlConnection, changes: Partial<Settings>) {
  await sql.run(
    'UPDATE settings SET font_size = coalesce(?, font_size), editor_theme = coalesce(?, editor_theme)',
    [changes.fontSize ?? null, changes.editorTheme ?? null]
  );
}

export function useSettings() {
  return useStoredQuery({ key: ['settings'], tables: ['settings'], read: getSettings });
}

export function useUpdateSettings() {
  return useStoredMutation(['settings'], updateSettings);
}
