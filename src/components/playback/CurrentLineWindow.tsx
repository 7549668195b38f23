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

/** A code window that shrinks to its parent's height and keeps `line` in the middle. */
export function CurrentLineWindow({ code, line, action, children }: Props) {
  const scrollView = useRef<ScrollViewInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const lineCount = useMemo(() => code.trimEnd().split('\n').length, [code]);

  useEffect(() => {
    const lineHeight = (contentHeight - 2 * LISTING_PADDING) / lineCount;
    const centredOffset = LISTING_PADDING + (line - 0.5) * lineHeight - viewportHeight / 2;
    const y = Math.max(0, Math.min(centredOffset, contentHeight - viewportHeight));
    scrollView.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [line, lineCount, contentHeight, viewportHeight, isMotionReduced]);

  return (
    <CodeFrame action={action}>
      <ScrollView
        ref={scrollView}
        nestedScrollEnabled
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <CodeListing code={code} highlightedLine={line} />
      </ScrollView>
      {children}
    </CodeFrame>
  );
}
