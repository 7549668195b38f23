import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

type Props = { title: string; onDismiss: () => void; children: ReactNode };

/** A modal panel at the bottom of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onDismiss, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="x" label={`Close ${title}`} fill="control" onPress={onDismiss} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '86%',
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
