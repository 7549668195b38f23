import { Notice, Text } from '@/components/ui';
import type { useStoreRequest } from '@/database/entitlement';
import { BillingError } from '@/services/billing';

import { StoreErrorNotice } from './StoreErrorNotice';

type Request = ReturnType<typeof useStoreRequest>;

/** Whether `request` ended without access. A cancellation is silent. */
export function hasOutcomeNotice({ error, data }: Request): boolean {
  if (error) return !(error instanceof BillingError && error.reason === 'cancelled');
  return data !== undefined && data !== 'cancelled' && !data.active;
}

/** Explains a purchase or a restore for which `hasOutcomeNotice` is true. */
export function RequestOutcome({ request }: { request: Request }) {
  const isPurchase = request.variables?.kind === 'purchase';
  if (request.isError) {
    return (
      <StoreErrorNotice
        error={request.error}
        failureTitle={isPurchase ? 'The purchase didn’t go through' : 'Restore didn’t work'}
        onRetry={() => request.mutate(request.variables)}
      />
    );
  }
  return isPurchase ? (
    <Notice tone="info" icon="clock" title="Waiting for a parent’s approval">
      <Text>Premium turns on once the purchase is approved and paid. You can close this page.</Text>
    </Notice>
  ) : (
    <Notice tone="info" icon="info" title="Nothing to restore">
      <Text>This store account has no subscription. Check that it is the one you paid with.</Text>
    </Notice>
  );
}
