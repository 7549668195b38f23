import { View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

type Props<Value> = {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            label={segment.label}
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'secondaryText'} isCentered>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.controlSelected },
}));
