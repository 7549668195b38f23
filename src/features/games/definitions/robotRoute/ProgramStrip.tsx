import { View } from 'react-native';

import { Gradient, Icon, Row, Text, Touchable } from '@/components/ui';
import { createRange } from '@/domain/range';
import { createStyles, MIN_TARGET_SIZE, radius } from '@/theme';

import { BoardText } from '../../components/boardParts';
import { Pop } from '../../components/motion';
import { countBlocks, getOpenDepth, type Program } from './program';

type Props = {
  program: Program;
  /** Empty slots are drawn up to this block count. */
  slotCount: number;
  activeIndex?: number;
  isDisabled: boolean;
  onPressBlock: (blockIndex: number) => void;
};

/** The program's blocks in order. Each repeat's body sits on a tinted band that ends in a bracket. */
export function ProgramStrip({ program, slotCount, activeIndex, isDisabled, onPressBlock }: Props) {
  const styles = useStyles();
  const emptySlotCount = Math.max(0, slotCount - countBlocks(program));
  const getBandStyle = (depth: number) => [
    styles.cell,
    depth > 0 && styles.band,
    depth > 1 && styles.innerBand,
  ];

  return (
    <View style={styles.strip}>
      <Text variant="caption" color="secondaryText">
        Your program
      </Text>
      <Row isWrapping gap={0} style={styles.blocks}>
        {program.map((block, index) => {
          if (block.kind === 'end') {
            const depth = getOpenDepth(program.slice(0, index));
            return (
              <View
                key={index}
                accessible
                aria-label="End of repeat"
                style={[getBandStyle(depth), styles.end]}
              />
            );
          }
          const depth = getOpenDepth(program.slice(0, index + 1));
          const isRepeat = block.kind === 'repeat';
          return (
            <View key={index} style={[getBandStyle(depth), isRepeat && styles.start]}>
              <Pop>
                <Touchable
                  label={`Block ${index + 1}: ${isRepeat ? `repeat ${block.count} times` : block.direction}`}
                  accessibilityHint={isRepeat ? 'Changes the count' : 'Removes the block'}
                  disabled={isDisabled}
                  onPress={() => onPressBlock(index)}
                >
                  <Gradient gradient={isRepeat ? 'purple' : 'blue'} style={styles.block}>
                    {isRepeat ? (
                      <>
                        <Icon name="repeat" size={13} color="onFill" />
                        <BoardText size={16} color="onFill">{`×${block.count}`}</BoardText>
                      </>
                    ) : (
                      <Icon name={`arrow-${block.direction}`} size={22} color="onFill" />
                    )}
                    {index === activeIndex && <View style={styles.activeRing} />}
                  </Gradient>
                </Touchable>
              </Pop>
            </View>
          );
        })}
        {createRange(emptySlotCount).map(index => (
          <View key={index} style={getBandStyle(index === 0 ? getOpenDepth(program) : 0)}>
            <View style={[styles.block, styles.slot]} />
          </View>
        ))}
      </Row>
    </View>
  );
}

const CELL_PADDING = 3;

const useStyles = createStyles(({ colors }) => ({
  strip: { gap: 4 },
  blocks: { rowGap: 4 },
  cell: { height: MIN_TARGET_SIZE + 2 * CELL_PADDING, padding: CELL_PADDING },
  band: { backgroundColor: colors.purpleTint },
  innerBand: {
    paddingVertical: 0,
    borderTopWidth: CELL_PADDING,
    borderBottomWidth: CELL_PADDING,
    borderColor: colors.purpleText,
  },
  start: { borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  end: {
    width: 12,
    marginRight: 2,
    borderWidth: 3,
    borderLeftWidth: 0,
    borderColor: colors.purpleText,
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
  },
  block: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  activeRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: 10,
    borderWidth: 4,
    borderColor: colors.incorrect,
  },
  slot: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.mutedStroke },
}));
