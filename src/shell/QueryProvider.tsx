import {
  focusManager,
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useShowToast } from '@/components/ui';

function createQueryClient(onSaveError: () => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(_error, _input, _result, mutation) {
        if (!mutation.meta?.isErrorHandled) onSaveError();
      },
    }),
    defaultOptions: {
      // The data is local, so nothing may pause offline. Writes refresh the queries in use; an
      // unused query is dropped at once, so that a screen never opens with outdated data.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const showToast = useShowToast();
  const [queryClient] = useState(() =>
    createQueryClient(() =>
      showToast({
        message: 'That wasn’t saved. Check that the phone has free space, then try again.',
      })
    )
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active')
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
