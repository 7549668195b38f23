import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CodeListing, LISTING_PADDING } from '@/components/code/CodeListing';
import { CodeFrame } from '@/components/code/CodeWindow';

/** More than a tablet's window shows. Other lines are padding, so a step's cost is bounded. */
const MAX_RENDERED_LINE_COUNT = 48;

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
  /** Where an animated scroll that is under way will end. */
  const targetOffset = useRef<number>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [lineHeight, setLineHeight] = useState(0);
  const [startIndex, setStartIndex] = useState(0);
  const isMotionReduced = useReducedMotion();
  const lineCount = useMemo(() => code.trimEnd().split('\n').length, [code]);
  const renderedCount = Math.min(lineCount, MAX_RENDERED_LINE_COUNT);
  const hiddenCount = lineCount - renderedCount;

  useEffect(() => {
    const centredOffset = LISTING_PADDING + (line - 0.5) * lineHeight - viewportHeight / 2;
    const distance = Math.abs(centredOffset - (targetOffset.current ?? scrollOffset.current));
    // The listing stays still while `line` and its neighbours are visible, as in a short loop.
    if (distance < viewportHeight / 2 - 1.5 * lineHeight) return;
    const maxOffset = 2 * LISTING_PADDING + lineCount * lineHeight - viewportHeight;
    targetOffset.current = Math.max(0, Math.min(centredOffset, maxOffset));
    scrollView.current?.scrollTo({
      y: targetOffset.current,
      // Animating a long jump would render every line on the way.
      animated: !isMotionReduced && distance < renderedCount * lineHeight,
    });
  }, [line, lineCount, renderedCount, lineHeight, viewportHeight, isMotionReduced]);

  function handleScroll(offset: number) {
    scrollOffset.current = offset;
    if (Math.abs(offset - (targetOffset.current ?? offset)) < 1) targetOffset.current = null;
    if (lineHeight === 0) return;
    const centreIndex = (offset + viewportHeight / 2) / lineHeight;
    setStartIndex(Math.max(0, Math.min(hiddenCount, Math.round(centreIndex - renderedCount / 2))));
  }

  function measureLineHeight(listingHeight: number) {
    // Elsewhere the listing's position depends on `lineHeight`, so pixel rounding could oscillate.
    if (startIndex === 0) setLineHeight((listingHeight - 2 * LISTING_PADDING) / renderedCount);
  }

  return (
    <CodeFrame action={action}>
      <ScrollView
        ref={scrollView}
        scrollEventThrottle={16}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
        onScrollBeginDrag={() => (targetOffset.current = null)}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={{
          paddingTop: startIndex * lineHeight,
          paddingBottom: (hiddenCount - startIndex) * lineHeight,
        }}
      >
        <View onLayout={event => measureLineHeight(event.nativeEvent.layout.height)}>
          <CodeListing
            code={code}
            highlightedLine={line}
            startIndex={startIndex}
            endIndex={startIndex + renderedCount}
          />
        </View>
      </ScrollView>
      {children}
    </CodeFrame>
  );
}
