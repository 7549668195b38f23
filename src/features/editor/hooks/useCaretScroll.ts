import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

type Span = { start: number; end: number };

/** Props for a scroll view that scrolls along `axis` just far enough to keep `span` visible. */
export function useCaretScroll(axis: 'x' | 'y', span: Span | undefined) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const [viewportLength, setViewportLength] = useState(0);
  const [contentLength, setContentLength] = useState(0);
  const { start, end } = span ?? {};

  useEffect(() => {
    if (start === undefined || end === undefined || viewportLength === 0) return;
    const offset = Math.max(
      0,
      Math.min(start, Math.max(scrollOffset.current, end - viewportLength))
    );
    if (offset !== scrollOffset.current) ref.current?.scrollTo({ [axis]: offset, animated: false });
    // contentLength is a dependency because a scroll past the content's old end is cut short.
  }, [axis, start, end, viewportLength, contentLength]);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      scrollOffset.current = nativeEvent.contentOffset[axis];
    },
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      setViewportLength(axis === 'x' ? layout.width : layout.height);
    },
    onContentSizeChange(width: number, height: number) {
      setContentLength(axis === 'x' ? width : height);
    },
  };
}
