import { Redirect, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { useHasPremiumAccess } from '@/database/entitlement';

import { LoadingState, Screen } from './ui';

type Props = {
  isPremium: boolean;
  /** The route to open after a purchase, usually the gated route itself. */
  href: Href & string;
  children: ReactNode;
};

/** Wraps a route's content, and replaces the route with the Paywall when access is missing. */
export function PremiumGate({ isPremium, href, children }: Props) {
  const hasAccess = useHasPremiumAccess();
  if (!isPremium || hasAccess) return children;
  if (hasAccess === undefined) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return <Redirect href={{ pathname: '/paywall', params: { next: href } }} />;
}
