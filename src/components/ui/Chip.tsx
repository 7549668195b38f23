import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;

type Props = { label: string; onPress: () => void; isSelected?: boolean; trailingIcon?: IconName };

export function Chip({ label, onPress, isSelected = false, trailingIcon }: Props) {
  const { colors } = useTheme();
  const { fill, content } = TONES[isSelected ? 'primary' : 'neutral'];
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      hitSlop={(MIN_TARGET_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, { backgroundColor: colors[fill] }]}
    >
      <Text variant="captionStrong" color={content}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
  },
});
