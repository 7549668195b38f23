import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

/** The grey bar at the top of a screen, extended under the status bar. */
export function HeaderBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row isSpread style={styles.content}>
        {children}
      </Row>
    </View>
  );
}

type Props = {
  title: string;
  /** `close` for a task that the learner leaves, `back` for a screen in a hierarchy. */
  dismissal?: 'back' | 'close';
  /** Defaults to going back. */
  onDismiss?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
};

export function Header({ title, dismissal = 'back', onDismiss, children }: Props) {
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <HeaderBar>
      <View style={styles.dismissal}>
        <IconButton
          icon={dismissal === 'back' ? 'chevron-left' : 'x'}
          label={dismissal === 'back' ? 'Back' : 'Close'}
          onPress={onDismiss ?? goBack}
        />
      </View>
      <Text role="heading" variant="subheading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.bar },
  content: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  dismissal: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
}));
