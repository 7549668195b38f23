import { useQueryClient } from '@tanstack/react-query';
import { useId, useMemo } from 'react';

import { useServices } from '@/services/services';
import type { SqlConnection } from '@/services/sqlConnection';

import type { Database } from './database';
import { refreshTables, useDatabase, useStoredMutation, useStoredQuery } from './hooks';

export type Program = { code: string; stdin: string };

/** The draft that the Step through screen traces. */
export const STEP_THROUGH_DRAFT_KEY = 'step-through';

/** The Editor tab's draft while no saved program is open. */
export const SCRATCH_DRAFT_KEY = 'scratch';

export function getProgramDraftKey(programId: string): string {
  return `program:${programId}`;
}

export function getExerciseDraftKey(itemId: string): string {
  return `exercise:${itemId}`;
}

export function getRetryDraftKey(itemId: string): string {
  return `retry:${itemId}`;
}

/** The draft of a programming item within one attempt at a paper. */
export function getAttemptDraftKey(attemptId: string, itemId: string): string {
  return `attempt:${attemptId}:${itemId}`;
}

export async function getDraft(sql: SqlConnection, key: string): Promise<Program | undefined> {
  const [draft] = await sql.getAll<Program>('SELECT code, stdin FROM drafts WHERE key = ?', [key]);
  return draft;
}

export async function saveDraft(sql: SqlConnection, draft: Program & { key: string }, now: number) {
  await sql.run(
    `INSERT INTO drafts (key, code, stdin, updated_at) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE
     SET code = excluded.code, stdin = excluded.stdin, updated_at = excluded.updated_at`,
    [draft.key, draft.code, draft.stdin, now]
  );
}

export async function deleteDraft(sql: SqlConnection, key: string): Promise<void> {
  await sql.run('DELETE FROM drafts WHERE key = ?', [key]);
}

/**
 * Returns a function that saves a draft with no delay. Calls made while a write waits in the queue
 * share that write, so any database task queued after a call reads that call's program or a newer.
 */
export function createDraftWriter(database: Database, key: string, getTime: () => number) {
  let queuedWrite: Promise<void> | undefined;
  let latestProgram: Program;

  return function writeDraft(program: Program): Promise<void> {
    latestProgram = program;
    if (queuedWrite) return queuedWrite;

    const write = database.write(sql => {
      queuedWrite = undefined;
      return saveDraft(sql, { key, ...latestProgram }, getTime());
    });
    queuedWrite = write;
    // The task does not run at all when its transaction fails to begin.
    write.catch(() => {
      if (queuedWrite === write) queuedWrite = undefined;
    });
    return write;
  };
}

export type Listing = Program & { key: string; title: string };

/**
 * Makes `listing` the original of its draft. Code that the learner has edited is kept; the stdin
 * is replaced only when the listing's own stdin has changed, as an animation's input does.
 */
export async function prepareListingDraft(sql: SqlConnection, listing: Listing, now: number) {
  await sql.run(
    `INSERT INTO drafts (key, title, code, stdin, original_code, original_stdin, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       title = excluded.title,
       code = iif(code = original_code, excluded.code, code),
       stdin = iif(original_stdin = excluded.stdin, stdin, excluded.stdin),
       original_code = excluded.code,
       original_stdin = excluded.stdin`,
    [listing.key, listing.title, listing.code, listing.stdin, listing.code, listing.stdin, now]
  );
}

/** The listing that `prepareListingDraft` last stored under `key`, or null. */
export function useListing(key: string) {
  return useStoredQuery({
    key: ['listing', key],
    tables: [],
    read: async sql => {
      const [listing] = await sql.getAll<Listing>(
        `SELECT key, title, original_code AS code, original_stdin AS stdin
         FROM drafts WHERE key = ? AND original_code IS NOT NULL`,
        [key]
      );
      return listing ?? null;
    },
  });
}

/** The draft as it was when the caller mounted, or null. An editor owns it from then on. */
export function useInitialDraft(key: string) {
  return useStoredQuery({
    key: ['initialDraft', key, useId()],
    tables: [],
    read: async sql => (await getDraft(sql, key)) ?? null,
  });
}

export function useDraftWriter(key: string): (program: Program) => Promise<void> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useServices();
  return useMemo(() => {
    const writeDraft = createDraftWriter(database, key, clock.getTime);
    return program => writeDraft(program).then(() => refreshTables(queryClient, ['drafts']));
  }, [database, key, clock, queryClient]);
}

export function useSaveDraft() {
  return useStoredMutation(['drafts'], saveDraft);
}

export function usePrepareListingDraft() {
  return useStoredMutation(['drafts'], prepareListingDraft);
}
