import { useEntitlementRefresh } from './hooks/useEntitlementRefresh';

/** A component of its own, so that the state of its requests renders nothing else. */
export function EntitlementRefresher() {
  useEntitlementRefresh();
  return null;
}
