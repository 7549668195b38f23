import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { Icon } from './ui';

type Props = { isStudied: boolean; isToday: boolean; children?: ReactNode };

/** One day of a week strip or calendar: a bolt when studied, otherwise `children`. */
export function StudyDay({ isStudied, isToday, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.day, isStudied && styles.studied, isToday && styles.today]}>
      {isStudied ? <Icon name="zap" size={16} color="warningText" /> : children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  studied: { backgroundColor: colors.warningTint },
  today: { borderWidth: 2, borderColor: colors.incorrect },
}));
