import { summarizeSubscription } from './subscriptionSummary';

const entitlement = { expiresAt: new Date(2027, 2, 5).getTime(), willRenew: true };

test.each([
  [{}, 'Premium', 'Renews on 5 March 2027'],
  [{ inTrial: true }, 'Premium free trial', 'First payment on 5 March 2027'],
  [
    { inTrial: true, willRenew: false },
    'Premium free trial',
    'Ends on 5 March 2027 and won’t renew',
  ],
  [{ expiresAt: null }, 'Premium', 'Renews automatically'],
  [{ expiresAt: null, willRenew: false }, 'Premium', 'Cancelled, and won’t renew'],
  [{ hasBillingIssue: true }, 'Premium', expect.stringContaining('A payment failed')],
])('summarizeSubscription describes an active entitlement with %j', (changes, title, detail) => {
  const subscription = { status: 'active', entitlement: { ...entitlement, ...changes } };
  expect(summarizeSubscription(subscription)).toEqual({ title, detail });
});
