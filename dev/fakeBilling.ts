import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { PLAY_CODES } from '@/services/billingMapping';
import { createStoreBilling } from '@/services/billingStore';
import type { Clock } from '@/services/clock';
import type { Connectivity } from '@/services/connectivity';

import type { StoreBillingModule, StoreOffer, StorePurchase } from '../modules/store-billing/types';

/** `delay` succeeds after 3 seconds. The last two also fail the plans and every check. */
export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'fail',
  'delay',
  'pending',
  'unreachable',
  'unsupported',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export const FAKE_STORE_ERROR_TEXT = 'Your payment method was declined.';

const YEARLY_ID = 'premium_yearly';
const MONTHLY_ID = 'premium_monthly';
const DELAY_MS = 3000;
const TRIAL_DAYS = 7;
const STORAGE_KEY = 'fakeBilling.subscription';

const OFFERS: StoreOffer[] = [
  {
    productId: YEARLY_ID,
    offerToken: '',
    isEligible: true,
    phases: [
      { priceText: '$0.00', isFree: true, period: `P${TRIAL_DAYS}D`, periodCount: 1 },
      { priceText: '$39.99', isFree: false, period: 'P1Y', periodCount: 0 },
    ],
  },
  {
    productId: MONTHLY_ID,
    offerToken: '',
    isEligible: true,
    phases: [{ priceText: '$5.99', isFree: false, period: 'P1M', periodCount: 0 }],
  },
];

type Subscription = Pick<StorePurchase, 'productId' | 'state'> & { purchasedAt: number };

function createPurchase({ productId, state, purchasedAt }: Subscription, now: number) {
  const isYearly = productId === YEARLY_ID;
  const billingStart = addDays(purchasedAt, isYearly ? TRIAL_DAYS : 0);
  let periodEnd = billingStart;
  while (periodEnd.getTime() <= now) periodEnd = addMonths(periodEnd, isYearly ? 12 : 1);
  return {
    productId,
    state,
    token: 'fake',
    isVerified: true,
    isAcknowledged: true,
    willRenew: true,
    expiresAt: periodEnd.getTime(),
    isTrial: isYearly && now < billingStart.getTime(),
  } satisfies StorePurchase;
}

type Options = {
  clock: Clock;
  connectivity: Connectivity;
  /** Starts with a paid monthly subscription. */
  isSubscriber?: boolean;
  /** Keeps the subscription across a reload. */
  storage?: Pick<Storage, 'getItem' | 'setItem'>;
};

/** The app's real `Billing` code over a stand-in for the native store module. */
export function createFakeBilling({ clock, connectivity, isSubscriber, storage }: Options) {
  const listeners = new Set<() => void>();
  let outcome: BillingOutcome = 'succeed';
  let subscription: Subscription | null = JSON.parse(storage?.getItem(STORAGE_KEY) ?? 'null');

  function saveSubscription(state: StorePurchase['state'] | null, productId = MONTHLY_ID) {
    subscription = state && { productId, state, purchasedAt: clock.getTime() };
    storage?.setItem(STORAGE_KEY, JSON.stringify(subscription));
  }

  /** As on iOS, a purchase that awaits approval is not listed. */
  function listPurchases() {
    if (!subscription || subscription.state === 'pending') return { value: [] };
    return { value: [createPurchase(subscription, clock.getTime())] };
  }

  const createFailure = (code: number | string, message = '') => ({ failure: { code, message } });

  /** Resolves to the failure of the store's sheet, if it has one. */
  async function showSheet() {
    if (outcome === 'delay') await new Promise(resolve => setTimeout(resolve, DELAY_MS));
    if (outcome === 'cancel') return createFailure('userCancelled');
    return outcome === 'fail' ? createFailure('unknown', FAKE_STORE_ERROR_TEXT) : undefined;
  }

  const store: StoreBillingModule = {
    configure() {},
    async getOffers() {
      if (outcome === 'unreachable') return createFailure('networkError');
      if (outcome === 'unsupported') return createFailure(PLAY_CODES.billingUnavailable);
      return { value: OFFERS };
    },
    getPurchases: async () => listPurchases(),
    async purchase(productId) {
      const failure = await showSheet();
      if (failure) return failure;
      saveSubscription(outcome === 'pending' ? 'pending' : 'purchased', productId);
      return listPurchases();
    },
    syncPurchases: async () => (await showSheet()) ?? { value: true },
    getManageUrl: () => 'https://store.invalid/subscriptions',
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  if (isSubscriber) saveSubscription('purchased');

  return {
    ...createStoreBilling({ store, productIds: [YEARLY_ID, MONTHLY_ID], clock, connectivity }),
    getOutcome: () => outcome,
    setOutcome(value: BillingOutcome) {
      outcome = value;
    },
    /** Changes the subscription as the store would, outside the app. Null is a refund or expiry. */
    setSubscriptionState(state: StorePurchase['state'] | null, { shouldNotify = true } = {}) {
      saveSubscription(state, subscription?.productId);
      if (shouldNotify) listeners.forEach(listener => listener());
    },
  };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;
