import { useRouter } from 'expo-router';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Gradient, Text, TouchableCard } from '@/components/ui';
import { gradients, spacing, useTheme, type GradientName } from '@/theme';

import type { Animation } from '../defineAnimation';
import type { Shape } from '../scene/shapes';
import { createPreviewPalette } from './palette';
import { StaticShape } from './StaticShape';

/** A box smaller than this, in scene units, would have unreadable text on a card. */
const MIN_TEXT_BOX_SIZE = 27;

function simplifyShape(shape: Shape): Shape[] {
  if (shape.kind === 'label' || (shape.kind === 'marker' && shape.text !== '')) return [];
  if (shape.kind !== 'box') return [shape];
  const isLegible = !shape.isTextAbove && Math.min(shape.width, shape.height) >= MIN_TEXT_BOX_SIZE;
  return [isLegible ? shape : { ...shape, text: '' }];
}

function getViewBox(shapes: Shape[]): string {
  const points = shapes.flatMap(shape => {
    if (shape.kind === 'line') {
      return [shape.from, { x: shape.to.x, y: shape.to.y - (shape.arcHeight ?? 0) }];
    }
    if (shape.kind !== 'box') return [];
    return [shape, { x: shape.x + shape.width, y: shape.y + shape.height }];
  });
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [left, top] = [Math.min(...xs) - 2, Math.min(...ys) - 2];
  return `${left} ${top} ${Math.max(...xs) + 2 - left} ${Math.max(...ys) + 2 - top}`;
}

type Props = { animation: Animation; gradient: GradientName };

/** The preview is a real frame of the animation, without its small print. */
export const AnimationCard = memo(function AnimationCard({ animation, gradient }: Props) {
  const router = useRouter();
  const { colors } = useTheme();
  const palette = createPreviewPalette(colors, gradients[gradient][0]);
  const shapes = useMemo(() => animation.createPreview().flatMap(simplifyShape), [animation]);
  const params = { animationId: animation.id };

  return (
    <TouchableCard
      label={`${animation.title}, ${animation.summary}`}
      onPress={() => router.navigate({ pathname: '/animations/[animationId]', params })}
      style={styles.card}
    >
      <Gradient gradient={gradient} aria-hidden style={styles.preview}>
        <Svg viewBox={getViewBox(shapes)} width="100%" height="100%">
          {shapes.map(shape => (
            <StaticShape key={shape.id} {...shape} palette={palette} />
          ))}
        </Svg>
      </Gradient>
      <View style={styles.text}>
        <Text variant="label">{animation.title}</Text>
        <Text variant="caption" color="secondaryText">
          {animation.summary}
        </Text>
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  preview: { height: 104, padding: spacing.md, pointerEvents: 'none' },
  text: { gap: 2, padding: spacing.md },
});
