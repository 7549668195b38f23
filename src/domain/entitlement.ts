import { millisecondsInDay } from 'date-fns/constants';

/** How long an active record is honoured without the store confirming it. */
const OFFLINE_LIMIT_MS = 7 * millisecondsInDay;

export type StoredEntitlement = { active: boolean; checkedAt: number };

export function hasPremiumAccess(entitlement: StoredEntitlement | null, now: number): boolean {
  return (
    entitlement !== null && entitlement.active && now - entitlement.checkedAt <= OFFLINE_LIMIT_MS
  );
}
