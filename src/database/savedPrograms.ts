import { findTitleError, normalizeTitle } from '@/domain/programs';
import type { SqlConnection } from '@/services/sqlConnection';

import { deleteDraft, getProgramDraftKey, type Program } from './drafts';
import { useStoredMutation, useStoredQuery } from './hooks';

export type SavedProgram = Program & { id: string; title: string; updatedAt: number };

/** `draftCode` is the code as the Editor shows it, with any unsaved changes. */
export type ListedProgram = SavedProgram & { draftCode: string; hasUnsavedChanges: boolean };

const SELECT_PROGRAMS =
  'SELECT id, title, code, stdin, updated_at AS updatedAt FROM saved_programs';

function parseTitle(title: string): string {
  if (findTitleError(title)) throw new Error(`title "${title}" is empty or too long`);
  return normalizeTitle(title);
}

/** Most recently saved first. */
export async function listPrograms(sql: SqlConnection): Promise<ListedProgram[]> {
  const rows = await sql.getAll<SavedProgram & { draftCode: string; draftStdin: string }>(
    `SELECT id, program.title, program.code, program.stdin, program.updated_at AS updatedAt,
       coalesce(draft.code, program.code) AS draftCode,
       coalesce(draft.stdin, program.stdin) AS draftStdin
     FROM saved_programs AS program LEFT JOIN drafts AS draft ON draft.key = ? || id
     ORDER BY updatedAt DESC, program.rowid DESC`,
    [getProgramDraftKey('')]
  );
  return rows.map(({ draftStdin, ...program }) => ({
    ...program,
    hasUnsavedChanges: program.draftCode !== program.code || draftStdin !== program.stdin,
  }));
}

export async function getOpenProgram(sql: SqlConnection): Promise<SavedProgram | null> {
  const [program] = await sql.getAll<SavedProgram>(`${SELECT_PROGRAMS} WHERE is_open`);
  return program ?? null;
}

/** Chooses what the Editor tab shows. A null `programId` chooses the scratch draft. */
export async function openProgram(sql: SqlConnection, programId: string | null): Promise<void> {
  await sql.run('UPDATE saved_programs SET is_open = id IS ? WHERE is_open OR id IS ?', [
    programId,
    programId,
  ]);
}

export type NewProgram = Omit<SavedProgram, 'updatedAt'> & { isOpen: boolean };

export async function createProgram(sql: SqlConnection, program: NewProgram, now: number) {
  await sql.run(
    'INSERT INTO saved_programs (id, title, code, stdin, updated_at) VALUES (?, ?, ?, ?, ?)',
    [program.id, parseTitle(program.title), program.code, program.stdin, now]
  );
  if (program.isOpen) await openProgram(sql, program.id);
}

export async function updateProgram(
  sql: SqlConnection,
  { id, code, stdin }: Program & { id: string },
  now: number
): Promise<void> {
  await sql.run('UPDATE saved_programs SET code = ?, stdin = ?, updated_at = ? WHERE id = ?', [
    code,
    stdin,
    now,
    id,
  ]);
}

export async function renameProgram(
  sql: SqlConnection,
  { id, title }: Pick<SavedProgram, 'id' | 'title'>
): Promise<void> {
  await sql.run('UPDATE saved_programs SET title = ? WHERE id = ?', [parseTitle(title), id]);
}

export async function deleteProgram(sql: SqlConnection, programId: string): Promise<void> {
  await sql.run('DELETE FROM saved_programs WHERE id = ?', [programId]);
  await deleteDraft(sql, getProgramDraftKey(programId));
}

export function usePrograms() {
  return useStoredQuery({
    key: ['programs'],
    tables: ['saved_programs', 'drafts'],
    read: listPrograms,
  });
}

export function useOpenedProgram() {
  return useStoredQuery({ key: ['openProgram'], tables: ['saved_programs'], read: getOpenProgram });
}

export function useOpenProgram() {
  return useStoredMutation(['saved_programs'], openProgram);
}

export function useCreateProgram() {
  return useStoredMutation(['saved_programs'], createProgram);
}

export function useUpdateProgram() {
  return useStoredMutation(['saved_programs'], updateProgram);
}

export function useRenameProgram() {
  return useStoredMutation(['saved_programs'], renameProgram);
}

export function useDeleteProgram() {
  return useStoredMutation(['saved_programs'], deleteProgram);
}
