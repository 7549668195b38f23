/** Converts what the native store module reports into the app's plans, entitlement and errors. */
import { add } from 'date-fns/add';

import type {
  PricingPhase,
  StoreFailure,
  StoreOffer,
  StorePurchase,
} from '../../modules/store-billing/types';
import { BillingError, createInactiveEntitlement, type Entitlement, type Plan } from './billing';

/** Play Billing's `BillingResponseCode`. */
export const PLAY_CODES = {
  featureNotSupported: -2,
  serviceDisconnected: -1,
  userCanceled: 1,
  serviceUnavailable: 2,
  billingUnavailable: 3,
  itemAlreadyOwned: 7,
  networkError: 12,
} as const;

const CANCELLED_CODES: StoreFailure['code'][] = ['userCancelled', PLAY_CODES.userCanceled];
const OFFLINE_CODES: StoreFailure['code'][] = [
  'networkError',
  PLAY_CODES.networkError,
  PLAY_CODES.serviceUnavailable,
  PLAY_CODES.serviceDisconnected,
];

type Period = { count: number; unit: 'day' | 'month' | 'year' };

const PLAN_TITLES: Record<string, string> = {
  '7 days': 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

/** Weeks become days, because the stores report the same trial as `P1W` or as `P7D`. */
function parsePeriod(isoDuration: string): Period {
  const match = /^P(?:(\d+)Y|(\d+)M|(?=\d)(?:(\d+)W)?(?:(\d+)D)?)$/.exec(isoDuration);
  if (!match) throw new Error(`isoDuration "${isoDuration}" is not a billing period`);
  const [, years, months, weeks = '0', days = '0'] = match;
  if (years) return { count: Number(years), unit: 'year' };
  if (months) return { count: Number(months), unit: 'month' };
  return { count: 7 * Number(weeks) + Number(days), unit: 'day' };
}

function formatPeriod({ count, unit }: Period): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

function getTrialPeriod({ phases }: StoreOffer): Period | undefined {
  if (phases.length !== 2 || !phases[0].isFree) return undefined;
  const { count, unit } = parsePeriod(phases[0].period);
  return { count: count * phases[0].periodCount, unit };
}

function getRecurringPhase({ phases }: StoreOffer): PricingPhase {
  return phases[phases.length - 1];
}

/** Null when `offer` has no free trial. */
export function getTrialEndTime(offer: StoreOffer, startTime: number): number | null {
  const trial = getTrialPeriod(offer);
  return trial ? add(startTime, { [`${trial.unit}s`]: trial.count }).getTime() : null;
}

/** The product's free trial if the account is eligible for it, and otherwise its plain price. */
export function selectOffer(offers: StoreOffer[], productId: string): StoreOffer | undefined {
  const candidates = offers.filter(offer => offer.productId === productId && offer.isEligible);
  return candidates.find(getTrialPeriod) ?? candidates.find(offer => offer.phases.length === 1);
}

export function mapPlan(offer: StoreOffer): Plan {
  const { priceText, period } = getRecurringPhase(offer);
  const billingPeriod = parsePeriod(period);
  const periodText = billingPeriod.count === 1 ? billingPeriod.unit : formatPeriod(billingPeriod);
  const trial = getTrialPeriod(offer);
  return {
    id: offer.productId,
    title: PLAN_TITLES[periodText] ?? periodText,
    priceText,
    periodText,
    trialText: trial ? `${formatPeriod(trial)} free` : null,
  };
}

export function isPurchaseEntitled({ isVerified, state }: StorePurchase): boolean {
  return isVerified && (state === 'purchased' || state === 'gracePeriod');
}

export function mapEntitlement(purchases: StorePurchase[], checkedAt: number): Entitlement {
  const purchase =
    purchases.find(isPurchaseEntitled) ??
    purchases.find(({ isVerified, state }) => isVerified && state === 'suspended');
  if (!purchase) return createInactiveEntitlement(checkedAt);
  return {
    active: isPurchaseEntitled(purchase),
    productId: purchase.productId,
    expiresAt: purchase.expiresAt ?? null,
    inTrial: purchase.state === 'purchased' && purchase.isTrial === true,
    willRenew: purchase.willRenew,
    hasBillingIssue: purchase.state !== 'purchased',
    checkedAt,
  };
}

export function mapFailure({ code, message }: StoreFailure, stage: 'query' | 'payment') {
  const detail = `the store returned code ${code}: ${message}`;
  if (CANCELLED_CODES.includes(code)) return new BillingError('cancelled', detail);
  if (OFFLINE_CODES.includes(code)) return new BillingError('offline', detail);
  // From the payment sheet, billingUnavailable also means a declined card.
  const isStoreMissing = code === PLAY_CODES.billingUnavailable && stage === 'query';
  if (isStoreMissing || code === PLAY_CODES.featureNotSupported) {
    return new BillingError('unsupported', detail);
  }
  return new BillingError('store', message.trim() || `The store reported error ${code}.`);
}
