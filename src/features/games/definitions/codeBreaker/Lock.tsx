import { View } from 'react-native';

import { Icon, Row, Touchable } from '@/components/ui';
import { createStyles, gradients, radius, spacing } from '@/theme';

import { BoardPanel, BoardText } from '../../components/boardParts';
import { Pop, Shake } from '../../components/motion';
import { ShapeGlyph } from '../../components/ShapeGlyph';
import { useBoardSize } from '../../hooks/useBoardSize';
import { SHAPES } from '../../shapes';
import type { Code } from './rules';

const GAP = 6;
const MAX_SLOT_SIZE = 64;
const SECRET_SHAPE_SIZE = 26;

/** A guess that is being built. An empty slot is undefined. */
export type Draft = (number | undefined)[];

type Props = {
  secret: Code;
  /** How many shapes of `secret` show, from the left. */
  revealedCount: number;
  draft: Draft;
  wrongGuessCount: number;
  isOpen: boolean;
  onClearSlot: (slotIndex: number) => void;
};

/** The hidden code above the slots of the next guess. */
export function Lock({
  secret,
  revealedCount,
  draft,
  wrongGuessCount,
  isOpen,
  onClearSlot,
}: Props) {
  const styles = useStyles();
  const { width } = useBoardSize();
  const slotSize = Math.min(MAX_SLOT_SIZE, (width + GAP) / secret.length - GAP);
  const shownShapes = secret.map((shapeIndex, index) =>
    index < revealedCount ? SHAPES[shapeIndex] : undefined
  );

  return (
    <BoardPanel style={styles.panel}>
      <Shake trigger={wrongGuessCount}>
        <Row
          accessible
          aria-label={`Secret code: ${shownShapes.map(shape => shape ?? 'hidden').join(', ')}`}
          style={styles.secret}
        >
          <Icon name={isOpen ? 'unlock' : 'lock'} size={22} color="onFill" />
          {shownShapes.map((shape, index) => (
            <View key={index} style={styles.secretSlot}>
              {shape ? (
                <Pop>
                  <ShapeGlyph shape={shape} size={SECRET_SHAPE_SIZE} />
                </Pop>
              ) : (
                <BoardText size={20} color="onFill">
                  ?
                </BoardText>
              )}
            </View>
          ))}
        </Row>
      </Shake>
      <Row gap={GAP}>
        {draft.map((shapeIndex, index) => (
          <Touchable
            key={index}
            label={`Slot ${index + 1}: ${shapeIndex === undefined ? 'empty' : SHAPES[shapeIndex]}`}
            accessibilityHint="Empties the slot"
            disabled={isOpen || shapeIndex === undefined}
            onPress={() => onClearSlot(index)}
            style={[
              styles.slot,
              { width: slotSize, height: slotSize },
              shapeIndex === undefined && styles.emptySlot,
            ]}
          >
            {shapeIndex !== undefined && (
              <Pop>
                <ShapeGlyph shape={SHAPES[shapeIndex]} size={slotSize * 0.62} />
              </Pop>
            )}
          </Touchable>
        ))}
      </Row>
    </BoardPanel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { gap: spacing.md },
  secret: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: gradients.slate[0],
  },
  secretSlot: { width: 32, height: 34, alignItems: 'center', justifyContent: 'center' },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  emptySlot: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onFill,
    backgroundColor: colors.onFillMuted,
  },
}));
