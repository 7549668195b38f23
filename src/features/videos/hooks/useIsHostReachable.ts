import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getVideos } from '@/catalog';
import { useIsConnected, useServices } from '@/services/services';

const RETRY_INTERVAL_MS = 5000;

/**
 * True until a probe fails. The host is probed when the screen gains focus, when the network
 * returns, and at an interval for as long as it is unreachable.
 */
export function useIsHostReachable(): boolean {
  const { videoHost } = useServices();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const { data: isReachable = true } = useQuery({
    queryKey: ['videoHostReachability'],
    queryFn: () => videoHost.checkReachability(getVideos()[0].url),
    enabled: isConnected && isFocused,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: query => query.state.data === false && RETRY_INTERVAL_MS,
  });
  return isConnected && isReachable;
}
