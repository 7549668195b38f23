import type { SqlConnection } from '@/services/sqlConnection';

import { useStoredMutation } from './hooks';

export type Program = { code: string; stdin: string };

/** The draft that the Step through screen traces. */
export const STEP_THROUGH_DRAFT_KEY = 'step-through';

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

export function useSaveDraft() {
  return useStoredMutation(['drafts'], saveDraft);
}

export function usePrepareListingDraft() {
  return useStoredMutation(['drafts'], prepareListingDraft);
}
