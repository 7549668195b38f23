import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

/** Larger than a scroll view's threshold, so a listing that scrolls sideways wins the gesture. */
const ACTIVATION_DISTANCE = 30;
const VERTICAL_TOLERANCE = 16;
const SWIPE_DISTANCE = 60;

type Props = { onPrevious?: () => void; onNext?: () => void; children: ReactNode };

/** Turns pages on a horizontal swipe. */
export function SwipeView({ onPrevious, onNext, children }: Props) {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    testID: 'page-swipe',
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled) return;
      if (translationX <= -SWIPE_DISTANCE) onNext?.();
      if (translationX >= SWIPE_DISTANCE) onPrevious?.();
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.page}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
