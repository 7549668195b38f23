import { Row } from '@/components/ui';
import { createRange } from '@/domain/range';
import { useTheme } from '@/theme';

import { MAX_STARS } from '../stars';
import { ShapeGlyph } from './ShapeGlyph';

/** Filled when earned and outlined otherwise, so that the difference is not colour alone. */
export function Star({ size, isEarned = true }: { size: number; isEarned?: boolean }) {
  const { colors } = useTheme();
  const color = isEarned ? colors.incorrect : colors.mutedStroke;
  return <ShapeGlyph shape="star" size={size} color={color} isOutlined={!isEarned} />;
}

export function Stars({ count, size = 16 }: { count: number; size?: number }) {
  return (
    <Row accessible role="img" aria-label={`${count} of ${MAX_STARS} stars`} gap={2}>
      {createRange(MAX_STARS).map(index => (
        <Star key={index} size={size} isEarned={index < count} />
      ))}
    </Row>
  );
}
