import { View } from 'react-native';

import { getLevels } from '@/catalog';
import { playSelectionHaptic, Text, Touchable, useIsNarrow } from '@/components/ui';
import { createStyles, MIN_TARGET_SIZE, radius } from '@/theme';

const GAP = 4;

type Props = { level: number; onChange: (level: number) => void };

export function LevelPicker({ level: selectedLevel, onChange }: Props) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View role="tablist" style={styles.levels}>
      {getLevels().map(({ level }) => {
        const isSelected = level === selectedLevel;
        return (
          <Touchable
            key={level}
            role="tab"
            label={`Level ${level}`}
            aria-selected={isSelected}
            hitSlop={GAP / 2}
            onPress={() => {
              playSelectionHaptic();
              onChange(level);
            }}
            style={[styles.level, isNarrow && styles.fourPerRow, isSelected && styles.selected]}
          >
            <Text variant="subheading" color={isSelected ? 'onPrimary' : 'text'}>
              {level}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  level: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  fourPerRow: { flexBasis: '22%' },
  selected: { backgroundColor: colors.primary },
}));
