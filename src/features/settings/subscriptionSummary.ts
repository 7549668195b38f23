import { format } from 'date-fns/format';

import type { Subscription } from '@/database/entitlement';
import type { Entitlement } from '@/services/billing';

function describeNextEvent(entitlement: Entitlement): string {
  const { expiresAt, inTrial, willRenew, hasBillingIssue } = entitlement;
  const date = expiresAt === null ? undefined : format(expiresAt, 'd MMMM yyyy');
  if (hasBillingIssue) return 'A payment failed. Update it in the store to keep Premium';
  if (!willRenew) return date ? `Ends on ${date} and won’t renew` : 'Cancelled, and won’t renew';
  if (!date) return 'Renews automatically';
  return inTrial ? `First payment on ${date}` : `Renews on ${date}`;
}

export function summarizeSubscription({ status, entitlement }: Subscription) {
  switch (status) {
    case 'none':
      return { title: 'Free plan', detail: 'No account, no adverts, no tracking' };
    case 'suspended':
      return { title: 'Premium on hold', detail: 'Paused, or a payment didn’t go through' };
    case 'unconfirmed':
      return { title: 'Premium', detail: 'Waiting for the store to confirm it' };
    case 'active':
    case 'confirmationDue':
      return {
        title: entitlement.inTrial ? 'Premium free trial' : 'Premium',
        detail: describeNextEvent(entitlement),
      };
  }
}
