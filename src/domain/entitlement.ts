import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Entitlement } from '@/services/billing';

/** How long an active record is honoured without the store confirming it. */
export const OFFLINE_LIMIT_DAYS = 7;
const WARNING_AGE_DAYS = 5;

/** A network time correction moves the clock back by less than this. */
const CLOCK_TOLERANCE_MS = millisecondsInHour;

export type StoredEntitlement = Entitlement & {
  /** The highest clock reading since `checkedAt`. */
  latestSeenAt: number;
};

/**
 * `confirmationDue` still has access, but is close to the offline limit. `unconfirmed` is a
 * subscriber past that limit. `suspended` is on hold or paused in the store.
 */
export type SubscriptionStatus =
  'none' | 'active' | 'confirmationDue' | 'unconfirmed' | 'suspended';

function getAgeInDays({ checkedAt, latestSeenAt }: StoredEntitlement, now: number): number {
  return (Math.max(now, latestSeenAt) - checkedAt) / millisecondsInDay;
}

export function getSubscriptionStatus(record: StoredEntitlement, now: number): SubscriptionStatus {
  if (!record.active) return record.hasBillingIssue ? 'suspended' : 'none';
  // Once the clock has been set back, the record's true age is unknown.
  const isClockSetBack = now < record.latestSeenAt - CLOCK_TOLERANCE_MS;
  const ageInDays = getAgeInDays(record, now);
  if (isClockSetBack || ageInDays > OFFLINE_LIMIT_DAYS) return 'unconfirmed';
  return ageInDays >= WARNING_AGE_DAYS ? 'confirmationDue' : 'active';
}

export function hasPremiumAccess(status: SubscriptionStatus): boolean {
  return status === 'active' || status === 'confirmationDue';
}

/** The days until the offline limit, rounded up. */
export function countRemainingDays(record: StoredEntitlement, now: number): number {
  return Math.max(0, Math.ceil(OFFLINE_LIMIT_DAYS - getAgeInDays(record, now)));
}

/** Google Play never reports a trial, so the one recorded at purchase is kept until it ends. */
export function preserveTrial(stored: Entitlement, fetched: Entitlement): Entitlement {
  const isTrialRunning = stored.inTrial && (stored.expiresAt ?? 0) > fetched.checkedAt;
  const isUnreported =
    fetched.active && fetched.expiresAt === null && fetched.productId === stored.productId;
  return isTrialRunning && isUnreported
    ? { ...fetched, inTrial: true, expiresAt: stored.expiresAt }
    : fetched;
}
