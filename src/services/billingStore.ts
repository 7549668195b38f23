import type {
  StoreBillingModule,
  StoreOffer,
  StorePurchase,
  StoreResult,
} from '../../modules/store-billing/types';
import { BillingError, type Billing, type Entitlement, type StoreUpdates } from './billing';
import {
  getTrialEndTime,
  isPurchaseEntitled,
  mapEntitlement,
  mapFailure,
  mapPlan,
  PLAY_CODES,
  selectOffer,
} from './billingMapping';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';

/** For calls that show no sheet. One that waits for the user has no timeout. */
export const QUERY_TIMEOUT_MS = 20_000;

function unwrapResult<Value>(result: StoreResult<Value>): Value {
  if ('failure' in result) throw mapFailure(result.failure, 'query');
  return result.value;
}

function awaitQuery<Value>(query: Promise<StoreResult<Value>>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BillingError('offline', `no answer within ${QUERY_TIMEOUT_MS} ms`)),
      QUERY_TIMEOUT_MS
    );
    query
      .then(unwrapResult)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

type Options = {
  store: StoreBillingModule;
  /** In the order that the Paywall shows them. */
  productIds: string[];
  clock: Clock;
  connectivity: Connectivity;
};

/** `Billing` on the App Store or Google Play. */
export function createStoreBilling(options: Options): Billing & StoreUpdates {
  const { store, productIds, clock, connectivity } = options;

  /** Offers come from the store's servers, so this also shows that the store is reachable. */
  async function fetchOffers(): Promise<StoreOffer[]> {
    if (!connectivity.isConnected()) throw new BillingError('offline', 'isConnected is false');
    return awaitQuery(store.getOffers());
  }

  async function queryPurchases(): Promise<StorePurchase[]> {
    const purchases = await awaitQuery(store.getPurchases());
    return purchases.filter(purchase => productIds.includes(purchase.productId));
  }

  function acceptPurchases(purchases: StorePurchase[]): Entitlement {
    for (const purchase of purchases.filter(isPurchaseEntitled)) {
      // Google refunds a purchase that is unacknowledged after three days. Access does not wait
      // for the acknowledgement, and each later check repeats one that failed.
      if (!purchase.isAcknowledged) store.acknowledgePurchase?.(purchase.token).catch(() => {});
    }
    return mapEntitlement(purchases, clock.getTime());
  }

  async function readEntitlement(): Promise<Entitlement> {
    return acceptPurchases(await queryPurchases());
  }

  async function purchaseOffer(offer: StoreOffer): Promise<Entitlement | 'cancelled'> {
    const result = await store.purchase(offer.productId, offer.offerToken);
    if ('failure' in result) {
      if (result.failure.code === PLAY_CODES.itemAlreadyOwned) return readEntitlement();
      const error = mapFailure(result.failure, 'payment');
      if (error.reason === 'cancelled') return 'cancelled';
      throw error;
    }
    if (result.value.some(({ state, isVerified }) => state === 'purchased' && !isVerified)) {
      throw new BillingError('store', 'The store’s receipt could not be verified.');
    }

    const entitlement = acceptPurchases(result.value);
    // Google Play reports no dates, so a trial is only known from the offer that was bought.
    const trialEndTime = getTrialEndTime(offer, entitlement.checkedAt);
    const isTrialUnreported = entitlement.active && !entitlement.expiresAt && trialEndTime !== null;
    return isTrialUnreported
      ? { ...entitlement, inTrial: true, expiresAt: trialEndTime }
      : entitlement;
  }

  return {
    async getPlans() {
      const offers = await fetchOffers();
      const plans = productIds.flatMap(id => selectOffer(offers, id) ?? []).map(mapPlan);
      if (plans.length === 0) throw new BillingError('store', 'The store has no plans on sale.');
      return plans;
    },

    async purchase(planId) {
      const offer = selectOffer(await fetchOffers(), planId);
      if (!offer) throw new BillingError('store', 'That plan is no longer on sale.');
      // Google Play would bill a second plan alongside one that is active, on hold or pending.
      const purchases = await queryPurchases();
      const hasPlan = purchases.some(purchase => purchase.isVerified);
      return hasPlan ? acceptPurchases(purchases) : purchaseOffer(offer);
    },

    async restore() {
      await fetchOffers();
      if (store.syncPurchases) unwrapResult(await store.syncPurchases());
      const entitlement = await readEntitlement();
      return entitlement.productId === null ? null : entitlement;
    },

    async getEntitlement() {
      // Purchases are read from a cache, which must not count as a check while offline.
      await fetchOffers();
      return readEntitlement();
    },

    manageUrl: () => store.getManageUrl(),

    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
