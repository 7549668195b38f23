import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsConnected, useServices } from '@/services/services';

/** The store's plans. They are loaded again when the network returns. */
export function usePlans() {
  const { billing } = useServices();
  const isConnected = useIsConnected();
  const query = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });

  const { refetch } = query;
  useEffect(() => {
    if (isConnected) refetch({ cancelRefetch: false });
  }, [isConnected, refetch]);

  return query;
}
