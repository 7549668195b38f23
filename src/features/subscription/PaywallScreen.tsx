import { useRef, type ComponentProps, type ComponentRef } from 'react';

import { LoadingState, QueryView, Screen, ScrollBody } from '@/components/ui';
import { useSubscription } from '@/database/entitlement';
import type { SubscriptionStatus } from '@/domain/entitlement';

import { Offer } from './components/Offer';
import { PaywallHero } from './components/PaywallHero';
import { SuspendedState, UnconfirmedState } from './components/SubscriberStates';
import { useLeavePaywall } from './hooks/useLeavePaywall';

type ContentProps = ComponentProps<typeof Offer> & { status: SubscriptionStatus };

function PaywallContent({ status, onOutcomeLayout }: ContentProps) {
  switch (status) {
    case 'none':
      return <Offer onOutcomeLayout={onOutcomeLayout} />;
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
  const scrollRef = useRef<ComponentRef<typeof ScrollBody>>(null);
  useLeavePaywall();
  return (
    <Screen>
      <PaywallHero />
      <ScrollBody ref={scrollRef}>
        <QueryView query={useSubscription()}>
          {({ status }) => (
            <PaywallContent
              status={status}
              onOutcomeLayout={() => scrollRef.current?.scrollToEnd()}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
