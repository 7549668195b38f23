import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CodeListing, LISTING_PADDING } from '@/components/code/CodeListing';
import { CodeFrame } from '@/components/code/CodeWindow';

type Props = {
  code: string;
  /** 1-based. */
  line: number;
  /** Shown in the title bar. */
  action: ReactNode;
  /** Shown beneath the listing. */
  children?: ReactNode;
};

/** A code window that shrinks to its parent's height and keeps `line` in view. */
export function CurrentLineWindow({ code, line, action, children }: Props) {
  const scrollView = useRef<ScrollViewInstance>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const lineCount = useMemo(() => code.trimEnd().split('\n').length, [code]);

  useEffect(() => {
    const lineHeight = (contentHeight - 2 * LISTING_PADDING) / lineCount;
    const centredOffset = LISTING_PADDING + (line - 0.5) * lineHeight - viewportHeight / 2;
    // The listing stays still while `line` and its neighbours are visible, as in a short loop.
    if (Math.abs(centredOffset - scrollOffset.current) < viewportHeight / 2 - 1.5 * lineHeight)
      return;
    const y = Math.max(0, Math.min(centredOffset, contentHeight - viewportHeight));
    scrollView.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [line, lineCount, contentHeight, viewportHeight, isMotionReduced]);

  return (
    <CodeFrame action={action}>
      <ScrollView
        ref={scrollView}
        scrollEventThrottle={16}
        onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <CodeListing code={code} highlightedLine={line} />
      </ScrollView>
      {children}
    </CodeFrame>
  );
}
