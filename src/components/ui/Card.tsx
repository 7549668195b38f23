import type { ComponentProps } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { Touchable } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: ComponentProps<typeof Touchable>) {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
