import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable, useShowToast, type IconName } from '@/components/ui';
import { createStyles, MIN_TARGET_SIZE, radius, spacing, windowDotColors } from '@/theme';

import { CodeListing } from './CodeListing';

const TITLE_BAR_HEIGHT = 36;

type ActionProps = { icon: IconName; label: string; onPress: () => void };

/** A button for the title bar of a code window. */
export function CodeWindowAction({ icon, label, onPress }: ActionProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      hitSlop={(MIN_TARGET_SIZE - TITLE_BAR_HEIGHT) / 2}
      style={styles.action}
    >
      <Icon name={icon} size={14} color="secondaryText" />
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Touchable>
  );
}

export function CopyAction({ text }: { text: string }) {
  const showToast = useShowToast();
  async function copyText() {
    await setStringAsync(text);
    showToast({ message: 'Copied' });
  }
  return <CodeWindowAction icon="copy" label="Copy" onPress={copyText} />;
}

/** The frame and title bar of a code window, around any content. */
export function CodeFrame({ action, children }: { action: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <Row isSpread style={styles.titleBar}>
        <Row gap={6}>
          {windowDotColors.map(color => (
            <View key={color} style={[styles.dot, { backgroundColor: color }]} />
          ))}
        </Row>
        {action}
      </Row>
      {children}
    </View>
  );
}

type Props = {
  code: string;
  highlightedLine?: number;
  /** Replaces Copy in the title bar. */
  action?: ReactNode;
};

export function CodeWindow({ code, highlightedLine, action }: Props) {
  return (
    <CodeFrame action={action ?? <CopyAction text={code} />}>
      <CodeListing code={code} highlightedLine={highlightedLine} />
    </CodeFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  window: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.codeBackground,
  },
  titleBar: {
    minHeight: TITLE_BAR_HEIGHT,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.codeTitleBar,
  },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  action: { minHeight: TITLE_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
