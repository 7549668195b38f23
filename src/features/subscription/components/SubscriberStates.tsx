import { ManageSubscription } from '@/components/subscription/ManageSubscription';
import { Button, EmptyState } from '@/components/ui';
import { useIsStoreRequestPending, useStoreRequest } from '@/database/entitlement';
import { OFFLINE_LIMIT_DAYS } from '@/domain/entitlement';

import { StoreErrorNotice } from './StoreErrorNotice';

/** For a subscriber whom the store has not confirmed within the offline limit. */
export function UnconfirmedState() {
  const request = useStoreRequest();
  const isRefreshing = useIsStoreRequestPending('refresh');
  return (
    <>
      <EmptyState
        icon="wifi"
        gradient="blue"
        title="Connect once to confirm your subscription"
        message={`Premium works offline for ${OFFLINE_LIMIT_DAYS} days at a time. There is nothing more to buy, and your progress is safe.`}
      >
        <Button
          label="Check now"
          icon="refresh-cw"
          isBusy={isRefreshing}
          onPress={() => request.mutate({ kind: 'refresh' })}
        />
      </EmptyState>
      {request.error && (
        <StoreErrorNotice error={request.error} failureTitle="The check didn’t work" />
      )}
    </>
  );
}

/** For a subscription that the store has put on hold, or that the subscriber has paused. */
export function SuspendedState() {
  return (
    <EmptyState
      icon="pause"
      gradient="orange"
      title="Your subscription is on hold"
      message="It is paused, or a payment didn’t go through. A parent can restart it in the store."
    >
      <ManageSubscription>
        {openGate => (
          <Button label="Manage subscription" trailingIcon="external-link" onPress={openGate} />
        )}
      </ManageSubscription>
    </EmptyState>
  );
}
