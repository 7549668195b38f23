import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, gradients, radius, spacing, type GradientName } from '@/theme';

import { GradientIcon } from './Gradient';
import type { IconName } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  gradient: GradientName;
  title: string;
  message?: string;
  /** The next actions, as buttons. */
  children?: ReactNode;
};

/** Fills the free space of a screen that has nothing to show: empty, locked, offline or failed. */
export function EmptyState({ icon, gradient, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.halo, { backgroundColor: gradients[gradient][0] }]} />
        <GradientIcon icon={icon} gradient={gradient} size={76} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ scheme }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  illustration: { width: 128, height: 128, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.round,
    opacity: scheme === 'dark' ? 0.25 : 0.13,
  },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.xs },
}));
