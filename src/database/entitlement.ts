import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  countRemainingDays,
  getSubscriptionStatus,
  hasPremiumAccess,
  preserveTrial,
  type StoredEntitlement,
  type SubscriptionStatus,
} from '@/domain/entitlement';
import { createInactiveEntitlement, type Entitlement } from '@/services/billing';
import { useServices } from '@/services/services';
import type { SqlConnection } from '@/services/sqlConnection';

import { refreshTables, useDatabase, useStoredQuery } from './hooks';

type FlagName = 'active' | 'inTrial' | 'willRenew' | 'hasBillingIssue';
type EntitlementRow = Omit<StoredEntitlement, FlagName> & Record<FlagName, number>;

/** Inactive when the store has never answered. */
export async function getStoredEntitlement(sql: SqlConnection): Promise<StoredEntitlement> {
  const [row] = await sql.getAll<EntitlementRow>(
    `SELECT active, product_id AS productId, expires_at AS expiresAt, in_trial AS inTrial,
       will_renew AS willRenew, has_billing_issue AS hasBillingIssue, checked_at AS checkedAt,
       latest_seen_at AS latestSeenAt
     FROM entitlement`
  );
  if (!row) return { ...createInactiveEntitlement(0), latestSeenAt: 0 };
  return {
    ...row,
    active: row.active === 1,
    inTrial: row.inTrial === 1,
    willRenew: row.willRenew === 1,
    hasBillingIssue: row.hasBillingIssue === 1,
  };
}

export async function saveEntitlement(sql: SqlConnection, fetched: Entitlement): Promise<void> {
  const entitlement = preserveTrial(await getStoredEntitlement(sql), fetched);
  await sql.run(
    `INSERT OR REPLACE INTO entitlement (id, active, product_id, expires_at, in_trial, will_renew,
       has_billing_issue, checked_at, latest_seen_at)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      Number(entitlement.active),
      entitlement.productId,
      entitlement.expiresAt && Math.round(entitlement.expiresAt),
      Number(entitlement.inTrial),
      Number(entitlement.willRenew),
      Number(entitlement.hasBillingIssue),
      entitlement.checkedAt,
      entitlement.checkedAt,
    ]
  );
}

export async function recordClockReading(sql: SqlConnection, now: number): Promise<void> {
  await sql.run('UPDATE entitlement SET latest_seen_at = max(latest_seen_at, ?) WHERE active', [
    now,
  ]);
}

export type Subscription = {
  status: SubscriptionStatus;
  remainingDayCount: number;
  entitlement: Entitlement;
};

export async function getSubscription(sql: SqlConnection, now: number): Promise<Subscription> {
  const record = await getStoredEntitlement(sql);
  // latestSeenAt changes every minute, and would render every premium check again.
  const { latestSeenAt, ...entitlement } = record;
  return {
    status: getSubscriptionStatus(record, now),
    remainingDayCount: countRemainingDays(record, now),
    entitlement,
  };
}

/** Follows the clock, because each clock reading that is recorded refreshes this query. */
export function useSubscription() {
  const { clock } = useServices();
  return useStoredQuery({
    key: ['subscription'],
    tables: ['entitlement'],
    read: sql => getSubscription(sql, clock.getTime()),
  });
}

/** Whether premium content may be opened, or undefined while the record loads. */
export function useHasPremiumAccess(): boolean | undefined {
  const { data, isError } = useSubscription();
  if (data) return hasPremiumAccess(data.status);
  return isError ? false : undefined;
}

export function useRecordClockReading() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useServices();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: () => database.write(sql => recordClockReading(sql, clock.getTime())),
    onSettled: () => refreshTables(queryClient, ['entitlement']),
  });
}

export type StoreRequest =
  { kind: 'purchase'; planId: string } | { kind: 'restore' } | { kind: 'refresh' };

const STORE_REQUEST_KEY = 'storeRequest';

/** Sends a request to the store and saves its answer. A request that fails saves nothing. */
export function useStoreRequest() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { billing, clock } = useServices();

  async function sendRequest(request: StoreRequest): Promise<Entitlement | 'cancelled'> {
    if (request.kind === 'purchase') return billing.purchase(request.planId);
    if (request.kind === 'refresh') return billing.getEntitlement();
    return (await billing.restore()) ?? createInactiveEntitlement(clock.getTime());
  }

  return useMutation({
    mutationKey: [STORE_REQUEST_KEY],
    // One request at a time: the payment sheet causes a foreground refresh, whose answer could
    // otherwise predate the purchase and overwrite it.
    scope: { id: STORE_REQUEST_KEY },
    meta: { isErrorHandled: true },
    async mutationFn(request: StoreRequest) {
      const answer = await sendRequest(request);
      if (answer !== 'cancelled') await database.write(sql => saveEntitlement(sql, answer));
      return answer;
    },
    onSuccess: () => refreshTables(queryClient, ['entitlement']),
  });
}

/** Whether a request of this kind, from any screen, is running or queued. */
export function useIsStoreRequestPending(kind: StoreRequest['kind']): boolean {
  const pendingCount = useIsMutating({
    mutationKey: [STORE_REQUEST_KEY],
    predicate: mutation => (mutation.state.variables as StoreRequest).kind === kind,
  });
  return pendingCount > 0;
}
