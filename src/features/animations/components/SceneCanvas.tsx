import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { STEP_DURATION_MS } from '@/components/playback/usePlayback';
import { useTheme } from '@/theme';

import { describeScene, SCENE_HEIGHT, SCENE_WIDTH, type Shape } from '../scene/shapes';
import { MovingBox, MovingMarker } from './MovingShapes';
import { createScenePalette } from './palette';
import { StaticShape } from './StaticShape';

/** The rest of a step is left for reading its caption. */
const MOTION_DURATION_MS = STEP_DURATION_MS * 0.4;

/** The margin holds outlines and a second row of pointer names. */
const VIEW_BOX = `-2 -2 ${SCENE_WIDTH + 4} ${SCENE_HEIGHT + 10}`;

type Props = { shapes: readonly Shape[]; speed: number };

/** Fills its parent with a scene, scaled to fit. */
export function SceneCanvas({ shapes, speed }: Props) {
  const { colors } = useTheme();
  const palette = useMemo(() => createScenePalette(colors), [colors]);
  const durationMs = useSharedValue(MOTION_DURATION_MS / speed);
  useEffect(() => durationMs.set(MOTION_DURATION_MS / speed), [durationMs, speed]);

  function renderShape(shape: Shape) {
    if (shape.kind === 'marker') {
      return <MovingMarker key={shape.id} {...shape} palette={palette} durationMs={durationMs} />;
    }
    if (shape.kind === 'box' && shape.isMoving) {
      return <MovingBox key={shape.id} {...shape} palette={palette} durationMs={durationMs} />;
    }
    return <StaticShape key={shape.id} {...shape} palette={palette} />;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Diagram: ${describeScene(shapes)}`}
      style={styles.canvas}
    >
      <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {shapes.map(renderShape)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
