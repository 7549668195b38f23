import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Footer, Header, Overlay, Screen, Text } from '@/components/ui';
import { createStyles, spacing } from '@/theme';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 4;

type Props = { source: number; description: string; onDismiss: () => void };

/** A full-screen image with pinch, drag and double-tap zoom. */
export function ImageViewer({ source, description, onDismiss }: Props) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  // Offsets are shares of the overflow, so zooming out also brings the image back to the centre.
  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: event => {
      'worklet';
      const overflow = scale.get() - 1;
      if (overflow === 0) return;
      offsetX.set(clamp(offsetX.get() + event.changeX / (overflow * width), -0.5, 0.5));
      offsetY.set(clamp(offsetY.get() + event.changeY / (overflow * height), -0.4, 0.4));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: spacing.xl,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() * (scale.get() - 1) * width },
      { translateY: offsetY.get() * (scale.get() - 1) * height },
      { scale: scale.get() },
    ],
  }));

  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <Screen>
        <Header title="Picture" dismissal="close" onDismiss={onDismiss} />
        <GestureDetector gesture={gesture}>
          <View style={styles.viewport}>
            <Animated.View style={[styles.fill, zoomStyle]}>
              <Image
                source={source}
                accessible
                accessibilityLabel={description}
                contentFit="contain"
                allowDownscaling={false}
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <Footer isColumn>
          <Text variant="caption" color="secondaryText" isCentered>
            Pinch or double-tap to zoom.
          </Text>
        </Footer>
      </Screen>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { alignItems: 'stretch' },
  viewport: {
    flex: 1,
    overflow: 'hidden',
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
}));
