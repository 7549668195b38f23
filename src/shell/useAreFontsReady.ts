import { useFonts } from 'expo-font';

import { iconFontAssets } from '@/components/ui';
import { fontAssets } from '@/theme/fontAssets';

/** Also true after a failure, when the system font is used instead. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts({ ...fontAssets, ...iconFontAssets });
  return isLoaded || error !== null;
}
