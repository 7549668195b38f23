import { StyleSheet, View } from 'react-native';

import type { LessonState } from '@/domain/unlocking';
import { radius, useTheme, type ColorRole } from '@/theme';

import { Icon, type IconName } from './ui';

const ICONS: Record<LessonState, { name: IconName; fill: ColorRole; color: ColorRole }> = {
  locked: { name: 'lock', fill: 'border', color: 'secondaryText' },
  available: { name: 'play', fill: 'onFill', color: 'linkOnWhite' },
  completed: { name: 'check', fill: 'correct', color: 'onFill' },
};

export function LessonStateIcon({ state }: { state: LessonState }) {
  const { colors } = useTheme();
  const { name, fill, color } = ICONS[state];
  return (
    <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
      <Icon name={name} size={16} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
