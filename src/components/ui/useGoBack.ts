import { useRouter } from 'expo-router';

import { useSinglePress } from './useSinglePress';

/** Closes the screen. A screen that a deep link opened may have nothing below it but Home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useSinglePress(() => (router.canGoBack() ? router.back() : router.replace('/')));
}
