import { Redirect, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useHasPremiumAccess } from '@/database/entitlement';

import { LoadingState, Screen } from './ui';

type Props = {
  isPremium: boolean;
  /** The route to open after a purchase, usually the gated route itself. */
  href: Href & string;
  children: ReactNode;
};

/**
 * Wraps a route's content, and replaces the route with the Paywall when access is missing. Content
 * that is already open stays open when access ends, so that a lesson or an exam is not cut short.
 */
export function PremiumGate({ isPremium, href, children }: Props) {
  const hasAccess = useHasPremiumAccess();
  const [admittedHref, setAdmittedHref] = useState<string>();
  if (hasAccess && admittedHref !== href) setAdmittedHref(href);

  if (!isPremium || hasAccess || admittedHref === href) return children;
  if (hasAccess === undefined) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return <Redirect href={{ pathname: '/paywall', params: { next: href } }} />;
}
