import { useRef, type ComponentProps, type ComponentRef } from 'react';
import { Keyboard } from 'react-native';

import type { ScrollBody } from '@/components/ui';

type ScrollProps = ComponentProps<typeof ScrollBody>;

/**
 * Brings feedback that appears below a question into view. Spread `scrollProps` on the
 * `ScrollBody`, and call `scrollOnNextGrowth` just before the feedback is rendered.
 */
export function useRevealScroll() {
  const ref = useRef<ComponentRef<typeof ScrollBody>>(null);
  const isPending = useRef(false);

  const scrollProps: Partial<ScrollProps> = {
    ref,
    onContentSizeChange() {
      if (isPending.current) ref.current?.scrollToEnd();
      isPending.current = false;
    },
  };

  function scrollOnNextGrowth() {
    Keyboard.dismiss();
    isPending.current = true;
  }

  return { scrollProps, scrollOnNextGrowth };
}
