import { useRouter } from 'expo-router';

import { ManageSubscription } from '@/components/subscription/ManageSubscription';
import { Icon } from '@/components/ui';
import { useSubscription } from '@/database/entitlement';

import { SettingsRow } from './SettingsRow';

export function SubscriptionRow() {
  const router = useRouter();
  const { data: subscription } = useSubscription();

  if (!subscription || subscription.status === 'none') {
    return (
      <SettingsRow
        icon="star"
        gradient="amber"
        title="Loopling Premium"
        subtitle="See the plans, or restore a purchase"
        onPress={() => router.navigate('/paywall')}
      />
    );
  }
  return (
    <ManageSubscription>
      {openGate => (
        <SettingsRow
          icon="credit-card"
          gradient="amber"
          title="Manage subscription"
          subtitle="Change or cancel it in the store"
          trailing={<Icon name="external-link" color="secondaryText" />}
          onPress={openGate}
        />
      )}
    </ManageSubscription>
  );
}
