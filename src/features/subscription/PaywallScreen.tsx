import { LoadingState, QueryView, Screen, ScrollBody } from '@/components/ui';
import { useSubscription } from '@/database/entitlement';
import type { SubscriptionStatus } from '@/domain/entitlement';

import { Offer } from './components/Offer';
import { PaywallHero } from './components/PaywallHero';
import { SuspendedState, UnconfirmedState } from './components/SubscriberStates';
import { useLeavePaywall } from './hooks/useLeavePaywall';

function PaywallContent({ status }: { status: SubscriptionStatus }) {
  switch (status) {
    case 'none':
      return <Offer />;
    case 'unconfirmed':
      return <UnconfirmedState />;
    case 'suspended':
      return <SuspendedState />;
    case 'active':
    case 'confirmationDue':
      // useLeavePaywall is closing the screen.
      return <LoadingState />;
  }
}

export function PaywallScreen() {
  useLeavePaywall();
  return (
    <Screen>
      <PaywallHero />
      <ScrollBody>
        <QueryView query={useSubscription()}>
          {({ status }) => <PaywallContent status={status} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
