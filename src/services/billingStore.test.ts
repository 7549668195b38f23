import { createFakeConnectivity } from '../../dev/fakeConnectivity';
import { createStoreBilling, QUERY_TIMEOUT_MS } from './billingStore';

const NOW = new Date(2027, 0, 10).getTime();

const createPhase = (period, priceText = '¥238.00', periodCount = 0) => ({
  priceText,
  period,
  periodCount,
  isFree: priceText === 'Free',
});
const createOffer = (phases, changes = {}) => ({
  productId: 'yearly',
  offerToken: 'plain',
  isEligible: true,
  phases,
  ...changes,
});
const createPurchase = (changes = {}) => ({
  productId: 'yearly',
  token: 'token',
  state: 'purchased',
  isVerified: true,
  isAcknowledged: true,
  willRenew: true,
  ...changes,
});
const createFailure = (code, message = '') => ({ failure: { code, message } });

const plainOffer = createOffer([createPhase('P1Y')]);
const trialOffer = createOffer([createPhase('P1W', 'Free', 1), createPhase('P1Y')], {
  offerToken: 'trial',
});

function setUpBilling({ offers = [plainOffer], purchases = [] } = {}) {
  const store = {
    getOffers: jest.fn().mockResolvedValue({ value: offers }),
    getPurchases: jest.fn().mockResolvedValue({ value: purchases }),
    purchase: jest.fn().mockResolvedValue({ value: [createPurchase()] }),
    acknowledgePurchase: jest.fn().mockResolvedValue({ value: true }),
    syncPurchases: jest.fn().mockResolvedValue({ value: true }),
  };
  const connectivity = createFakeConnectivity();
  const productIds = ['yearly', 'monthly'];
  const clock = { getTime: () => NOW };
  const billing = createStoreBilling({ store, productIds, clock, connectivity });
  return { store, connectivity, billing };
}

afterEach(() => jest.useRealTimers());

describe('getPlans', () => {
  test('shows the store’s price with the trial of an eligible account', async () => {
    const { billing } = setUpBilling({ offers: [plainOffer, trialOffer] });
    expect(await billing.getPlans()).toEqual([
      {
        id: 'yearly',
        title: 'Yearly',
        priceText: '¥238.00',
        periodText: 'year',
        trialText: '7 days free',
      },
    ]);
  });

  test('omits the trial of an ineligible account', async () => {
    const offers = [plainOffer, { ...trialOffer, isEligible: false }];
    const [plan] = await setUpBilling({ offers }).billing.getPlans();
    expect(plan.trialText).toBeNull();
  });

  test('does not present a discounted first period as a trial', async () => {
    const discount = createOffer([createPhase('P1M', '¥1.00', 1), createPhase('P1Y')]);
    const [plan] = await setUpBilling({ offers: [discount, plainOffer] }).billing.getPlans();
    expect(plan).toMatchObject({ priceText: '¥238.00', trialText: null });
  });

  test.each([
    ['P1W', 'Weekly', '7 days'],
    ['P1M', 'Monthly', 'month'],
    ['P3M', '3 months', '3 months'],
  ])('names the billing period %s', async (period, title, periodText) => {
    const offers = [createOffer([createPhase(period)])];
    expect(await setUpBilling({ offers }).billing.getPlans()).toMatchObject([
      { title, periodText },
    ]);
  });

  test.each([
    ['P3D', 1, '3 days free'],
    ['P4W2D', 1, '30 days free'],
    ['P1M', 1, '1 month free'],
    ['P1M', 2, '2 months free'],
  ])('words a trial of %s × %d', async (period, periodCount, trialText) => {
    const offers = [createOffer([createPhase(period, 'Free', periodCount), createPhase('P1Y')])];
    expect(await setUpBilling({ offers }).billing.getPlans()).toMatchObject([{ trialText }]);
  });

  test('orders plans by productIds', async () => {
    const offers = [createOffer([createPhase('P1M')], { productId: 'monthly' }), plainOffer];
    const plans = await setUpBilling({ offers }).billing.getPlans();
    expect(plans.map(plan => plan.id)).toEqual(['yearly', 'monthly']);
  });

  test('rejects when the store has no products', async () => {
    const { billing } = setUpBilling({ offers: [] });
    await expect(billing.getPlans()).rejects.toMatchObject({ reason: 'store' });
  });

  test.each([
    ['networkError', 'offline'],
    [12, 'offline'],
    [2, 'offline'],
    [-1, 'offline'],
    [3, 'unsupported'],
    [-2, 'unsupported'],
    [6, 'store'],
  ])('maps failure code %s to reason %s', async (code, reason) => {
    const { billing, store } = setUpBilling();
    store.getOffers.mockResolvedValue(createFailure(code));
    await expect(billing.getPlans()).rejects.toMatchObject({ reason });
  });

  test('times out as offline when the store does not answer', async () => {
    jest.useFakeTimers();
    const { billing, store } = setUpBilling();
    store.getOffers.mockReturnValue(new Promise(() => {}));
    const plans = billing.getPlans();
    jest.advanceTimersByTime(QUERY_TIMEOUT_MS);
    await expect(plans).rejects.toMatchObject({ reason: 'offline' });
  });
});

describe('purchase', () => {
  test('buys the trial offer that the plan showed', async () => {
    const { billing, store } = setUpBilling({ offers: [plainOffer, trialOffer] });
    await billing.purchase('yearly');
    expect(store.purchase).toHaveBeenCalledWith('yearly', 'trial');
  });

  test('derives the trial’s end from the offer when the store reports no dates', async () => {
    const { billing } = setUpBilling({ offers: [trialOffer] });
    expect(await billing.purchase('yearly')).toMatchObject({
      active: true,
      inTrial: true,
      expiresAt: new Date(2027, 0, 17).getTime(),
    });
  });

  test.each(['userCancelled', 1])('resolves to cancelled on code %s', async code => {
    const { billing, store } = setUpBilling();
    store.purchase.mockResolvedValue(createFailure(code));
    expect(await billing.purchase('yearly')).toBe('cancelled');
  });

  test('reports billingUnavailable from the payment sheet with the store’s text', async () => {
    const { billing, store } = setUpBilling();
    store.purchase.mockResolvedValue(createFailure(3, 'Card declined'));
    await expect(billing.purchase('yearly')).rejects.toMatchObject({
      reason: 'store',
      message: 'Card declined',
    });
  });

  test.each([
    ['Ask to Buy', []],
    ['a pending payment', [createPurchase({ state: 'pending', isAcknowledged: false })]],
  ])('neither activates nor acknowledges during %s', async (_, value) => {
    const { billing, store } = setUpBilling({ offers: [trialOffer] });
    store.purchase.mockResolvedValue({ value });
    expect(await billing.purchase('yearly')).toMatchObject({ active: false, inTrial: false });
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('rejects an unverified transaction', async () => {
    const { billing, store } = setUpBilling();
    store.purchase.mockResolvedValue({ value: [createPurchase({ isVerified: false })] });
    await expect(billing.purchase('yearly')).rejects.toThrow('could not be verified');
  });

  test.each([
    ['purchased', true],
    ['suspended', false],
    ['pending', false],
  ])('does not sell a second plan while another is %s', async (state, active) => {
    const purchases = [createPurchase({ productId: 'monthly', state })];
    const { billing, store } = setUpBilling({ purchases });
    expect(await billing.purchase('yearly')).toMatchObject({ active });
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('reads the purchases again after itemAlreadyOwned', async () => {
    const { billing, store } = setUpBilling({ purchases: [createPurchase()] });
    store.getPurchases.mockResolvedValueOnce({ value: [] });
    store.purchase.mockResolvedValue(createFailure(7));
    expect(await billing.purchase('yearly')).toMatchObject({ active: true });
  });
});

describe('getEntitlement', () => {
  test.each([
    [{ state: 'purchased' }, { active: true, hasBillingIssue: false }],
    [{ state: 'gracePeriod' }, { active: true, hasBillingIssue: true }],
    [{ state: 'suspended' }, { active: false, hasBillingIssue: true }],
    [{ state: 'pending' }, { active: false, hasBillingIssue: false }],
    [{ isVerified: false }, { active: false, productId: null }],
    [{ productId: 'other' }, { active: false, productId: null }],
    [{ willRenew: false }, { active: true, willRenew: false }],
  ])('maps a purchase with %j', async (changes, expected) => {
    const { billing } = setUpBilling({ purchases: [createPurchase(changes)] });
    expect(await billing.getEntitlement()).toMatchObject({ ...expected, checkedAt: NOW });
  });

  test('prefers an entitled purchase to a suspended one', async () => {
    const purchases = [createPurchase({ state: 'suspended' }), createPurchase()];
    expect((await setUpBilling({ purchases }).billing.getEntitlement()).active).toBe(true);
  });

  test('grants access and retries an acknowledgement that failed', async () => {
    const purchases = [createPurchase({ isAcknowledged: false })];
    const { billing, store } = setUpBilling({ purchases });
    store.acknowledgePurchase.mockResolvedValueOnce(createFailure(12));
    expect((await billing.getEntitlement()).active).toBe(true);
    await billing.getEntitlement();
    expect(store.acknowledgePurchase.mock.calls).toEqual([['token'], ['token']]);
  });

  test('does not count cached purchases as a check while the store is unreachable', async () => {
    const { billing, store } = setUpBilling({ purchases: [createPurchase()] });
    store.getOffers.mockResolvedValue(createFailure('networkError'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'offline' });
  });

  test('never prompts', async () => {
    const { billing, store } = setUpBilling();
    await billing.getEntitlement();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('resolves to null when the account has no subscription', async () => {
    expect(await setUpBilling().billing.restore()).toBeNull();
  });

  test('rejects as cancelled when the password prompt is dismissed', async () => {
    const { billing, store } = setUpBilling();
    store.syncPurchases.mockResolvedValue(createFailure('userCancelled'));
    await expect(billing.restore()).rejects.toMatchObject({ reason: 'cancelled' });
  });
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  '%s rejects as offline without a network',
  async method => {
    const { billing, connectivity } = setUpBilling({ purchases: [createPurchase()] });
    connectivity.setIsConnected(false);
    await expect(billing[method]('yearly')).rejects.toMatchObject({ reason: 'offline' });
  }
);
