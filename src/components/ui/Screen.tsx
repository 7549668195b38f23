import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from '@/theme';

/** Padding and tablet width for a screen's content; also for a list's `contentContainerStyle`. */
export const screenStyles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: spacing.lg },
});

/** The root of a screen. Its children are a header, a `ScrollBody` or a list, and a `Footer`. */
export function Screen({ children }: { children: ReactNode }) {
  return <View style={useStyles().screen}>{children}</View>;
}

/** Height kept free between a focused field and the keyboard, for the `Footer` and an error line. */
const KEYBOARD_CLEARANCE = 110;

/** Scrolling content that keeps the focused field above the keyboard and clears the home bar. */
export function ScrollBody({ children, ...props }: ComponentProps<typeof KeyboardAwareScrollView>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.scrollContent}
      {...props}
    >
      <View style={[screenStyles.content, styles.body, { marginBottom: insets.bottom }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

type FooterProps = { children: ReactNode; isColumn?: boolean };

/** The fixed bar of main actions. It rides on top of the keyboard. */
export function Footer({ children, isColumn }: FooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View style={[screenStyles.content, styles.actions, !isColumn && styles.actionRow]}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.md },
  footer: {
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.bar,
  },
  actions: { gap: spacing.sm, paddingVertical: spacing.md },
  actionRow: { flexDirection: 'row', alignItems: 'center' },
}));
