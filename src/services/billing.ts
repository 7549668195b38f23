export type Plan = {
  id: string;
  /** `Yearly` */
  title: string;
  /** The amount billed each period, formatted by the store: `$39.99`. */
  priceText: string;
  /** `year`, `3 months` */
  periodText: string;
  /** `7 days free`. Null unless the store account is eligible for a trial. */
  trialText: string | null;
};

export type Entitlement = {
  active: boolean;
  productId: string | null;
  /** The end of the trial, billing period or grace period. Null when the store does not report it. */
  expiresAt: number | null;
  inTrial: boolean;
  willRenew: boolean;
  /** A grace period while `active`; otherwise the subscription is on hold or paused. */
  hasBillingIssue: boolean;
  checkedAt: number;
};

/** Every asynchronous method rejects with a `BillingError`. */
export type Billing = {
  getPlans(): Promise<Plan[]>;
  /** Resolves to an inactive entitlement while the purchase awaits approval or payment. */
  purchase(planId: string): Promise<Entitlement | 'cancelled'>;
  /** May ask for the store password. Resolves to null when the account has no subscription. */
  restore(): Promise<Entitlement | null>;
  manageUrl(): string;
  /** Never prompts. */
  getEntitlement(): Promise<Entitlement>;
};

export type StoreUpdates = {
  /**
   * Calls `listener` when the store reports a change made outside `purchase`, such as an approval
   * or a refund. Returns the function that unsubscribes it.
   */
  subscribe(listener: () => void): () => void;
};

export type BillingErrorReason = 'offline' | 'unsupported' | 'cancelled' | 'store';

/** When `reason` is `store`, `message` is shown to the user. */
export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function createInactiveEntitlement(checkedAt: number): Entitlement {
  return {
    active: false,
    productId: null,
    expiresAt: null,
    inTrial: false,
    willRenew: false,
    hasBillingIssue: false,
    checkedAt,
  };
}
