import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { getGlossaryEntry } from '@/catalog';
import type { GlossaryEntry } from '@/catalog/types';
import { Badge, Row, Sheet, Text } from '@/components/ui';
import { createStyles } from '@/theme';

import { BacktickText } from './InlineCode';

export const OpenTermContext = createContext<(entry?: GlossaryEntry) => void>(() => {});

export function KeyTerm({ termId, children }: { termId: string; children: ReactNode }) {
  const styles = useStyles();
  const openTerm = use(OpenTermContext);
  return (
    <NativeText
      role="link"
      accessibilityHint="Shows what this term means"
      onPress={() => openTerm(getGlossaryEntry(termId))}
      style={styles.term}
    >
      {children}
    </NativeText>
  );
}

export function TermSheet({ entry, onDismiss }: { entry: GlossaryEntry; onDismiss: () => void }) {
  return (
    <Sheet title={entry.term} onDismiss={onDismiss}>
      <Text variant="reading">
        <BacktickText text={entry.definition} />
      </Text>
      <Row isWrapping>
        <Badge label="In the exam" tone="info" />
        <Text variant="readingStrong" accessibilityLanguage="zh-CN">
          {entry.chinese}
        </Text>
      </Row>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  term: { color: colors.link, textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
}));
