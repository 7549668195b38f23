import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createRange } from '@/domain/range';
import { durationMs } from '@/theme';

import { SHAPES } from '../shapes';
import { MAX_STARS } from '../stars';
import { Pop, useMountProgress } from './motion';
import { ShapeGlyph } from './ShapeGlyph';
import { Star } from './Stars';

const PARTICLE_COUNT = 18;
const BURST_MS = 900;
/** Half the width and height of the ellipse on which the particles stop. */
const BURST_RADIUS = { x: 140, y: 92 };

function Particle({ index }: { index: number }) {
  const progress = useMountProgress(BURST_MS);
  const angle = (2 * Math.PI * (index + 0.5)) / PARTICLE_COUNT;
  const reach = index % 2 === 0 ? 1 : 0.86;
  const flightStyle = useAnimatedStyle(() => {
    const distance = reach * (1 - (1 - progress.get()) ** 3);
    return {
      opacity: distance,
      transform: [
        { translateX: Math.cos(angle) * BURST_RADIUS.x * distance },
        { translateY: Math.sin(angle) * BURST_RADIUS.y * distance },
        { rotate: `${index * 50 * distance}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.particle, flightStyle]}>
      <ShapeGlyph shape={SHAPES[index % SHAPES.length]} size={9 + (index % 4) * 2} />
    </Animated.View>
  );
}

/** The earned stars, appearing one by one inside a burst of confetti. */
export function StarBurst({ count }: { count: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`You earned ${count} of ${MAX_STARS} stars`}
      style={styles.burst}
    >
      {createRange(PARTICLE_COUNT).map(index => (
        <Particle key={index} index={index} />
      ))}
      <View style={styles.stars}>
        {createRange(MAX_STARS).map(index => (
          <Pop key={index} delayMs={index * durationMs.short} style={index === 1 && styles.raised}>
            <Star size={index === 1 ? 84 : 60} isEarned={index < count} />
          </Pop>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { height: 2 * BURST_RADIUS.y + 16, alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute' },
  stars: { flexDirection: 'row', alignItems: 'flex-end' },
  raised: { marginBottom: 14 },
});
