import { Notice, Text } from '@/components/ui';
import { useIsStoreRequestPending, useSubscription } from '@/database/entitlement';
import { formatCount } from '@/domain/formatting';

/** Warns a subscriber whom the store has not confirmed for five days or more. */
export function SubscriptionWarning() {
  const { data } = useSubscription();
  // After a long break the record is old, but the refresh at launch is about to renew it.
  const isRefreshing = useIsStoreRequestPending('refresh');
  if (isRefreshing || !data) return null;

  if (data.status === 'confirmationDue') {
    const timeLeft = formatCount(Math.max(1, data.remainingDayCount), 'day');
    return (
      <Notice tone="warning" icon="wifi-off" title="Connect soon to keep Premium">
        <Text>{`Go online within ${timeLeft} so the store can confirm your subscription.`}</Text>
      </Notice>
    );
  }
  if (data.status === 'unconfirmed') {
    return (
      <Notice tone="warning" icon="wifi-off" title="Connect once to confirm your subscription">
        <Text>Premium opens again as soon as you are online.</Text>
      </Notice>
    );
  }
  return null;
}
