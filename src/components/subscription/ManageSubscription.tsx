import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { useShowToast } from '@/components/ui';
import { useServices } from '@/services/services';

import { ParentalGate } from './ParentalGate';

type Props = { children: (openGate: () => void) => ReactNode };

/** Wraps a control that opens the store's subscription page, behind the parental gate. */
export function ManageSubscription({ children }: Props) {
  const { billing } = useServices();
  const showToast = useShowToast();
  const [isGateOpen, setIsGateOpen] = useState(false);

  function openStore() {
    Linking.openURL(billing.manageUrl()).catch(() =>
      showToast({ message: 'The store didn’t open. Look under Subscriptions in the store app.' })
    );
  }

  return (
    <>
      {children(() => setIsGateOpen(true))}
      {isGateOpen && (
        <ParentalGate
          message="This leaves Loopling and opens your store account."
          onPass={openStore}
          onDismiss={() => setIsGateOpen(false)}
        />
      )}
    </>
  );
}
