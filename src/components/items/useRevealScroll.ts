import { useRef, type ComponentProps, type ComponentRef } from 'react';
import { Keyboard } from 'react-native';

import type { ScrollBody } from '@/components/ui';

type ScrollProps = ComponentProps<typeof ScrollBody>;
type ScrollView = ComponentRef<typeof ScrollBody>;

/**
 * Brings feedback that appears below a question into view. Spread `scrollProps` on the
 * `ScrollBody`, and call `scrollOnNextGrowth` just before the feedback is rendered.
 */
export function useRevealScroll() {
  const ref = useRef<ScrollView>(null);
  // The view itself rather than a flag, so that the request does not carry over to the next page.
  const pendingView = useRef<ScrollView>(null);

  const scrollProps: Partial<ScrollProps> = {
    ref,
    onContentSizeChange() {
      if (pendingView.current === ref.current) ref.current?.scrollToEnd();
      pendingView.current = null;
    },
  };

  function scrollOnNextGrowth() {
    Keyboard.dismiss();
    pendingView.current = ref.current;
  }

  return { scrollProps, scrollOnNextGrowth };
}
