import { Notice, Text } from '@/components/ui';
import type { useStoreRequest } from '@/database/entitlement';

import { StoreErrorNotice } from './StoreErrorNotice';

type Props = { request: ReturnType<typeof useStoreRequest> };

/** Explains a purchase or a restore that ended without access. A cancellation shows nothing. */
export function RequestOutcome({ request }: Props) {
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
  if (!request.isSuccess || request.data === 'cancelled' || request.data.active) return null;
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
